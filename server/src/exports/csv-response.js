import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '@dutytap/domain/time';
import { getTranslator } from '../i18n/index.js';
import { createCsvStringifier } from './csv-format.js';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

/** Streams the iterable or async iterable `rows` as a CSV attachment, at the speed at which the client reads. */
export async function sendCsv(response, { fileNameKey, columns, rows, range, locale }) {
  const labels = getTranslator(locale)('exports', { returnObjects: true });
  const headers = Object.keys(columns).map((key) => labels.headers[key]);

  async function* generateRecords() {
    try {
      for await (const row of rows) {
        yield Object.values(columns).map((computeCell) => computeCell(row, { labels, locale }));
      }
    } catch (error) {
      // A proxy that uses HTTP/1.0 gets no chunked encoding, and would treat a normal close as the end of the file.
      response.socket?.resetAndDestroy();
      throw error;
    }
  }

  response.attachment(`${labels.fileNames[fileNameKey]}_${range.from}_${range.to}.csv`);
  response.setTimeout(IDLE_TIMEOUT_MS);
  try {
    await pipeline(generateRecords, createCsvStringifier(headers, locale), response);
  } catch (error) {
    // A download that the client aborts is not a server fault.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}
