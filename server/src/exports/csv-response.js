import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '@dutytap/domain/time';
import { getTranslator } from '../i18n/index.js';
import { formatRecords } from './csv-format.js';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

/** Streams `batches`, a sync or async iterable of row arrays, as a CSV attachment at the client's speed. */
export async function sendCsv(response, { fileNameKey, columns, batches, range, locale, timeZone }) {
  const labels = getTranslator(locale)('exports', { returnObjects: true });
  const headers = Object.keys(columns).map((key) => labels.headers[key]);
  const buildRecord = (row) =>
    Object.values(columns).map((computeCell) => computeCell(row, { labels, locale, timeZone }));

  async function* generateText() {
    yield BYTE_ORDER_MARK + formatRecords([headers], locale);
    try {
      for await (const rows of batches) {
        yield formatRecords(rows.map(buildRecord), locale);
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
    await pipeline(generateText, response);
  } catch (error) {
    // A download that the client aborts is not a server fault.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}
