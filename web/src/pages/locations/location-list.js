import Papa from 'papaparse';
import { locationNameSchema } from '@dutytap/domain/schemas/locations';

const HEADER_PATTERN = /^(names?|locations?|(stand)?orte?|nazwa|lokalizacj[ae]|miejsc[ae])$/i;

/** In a list of several lines a comma is part of a name, as in "Building A, room 1". */
function detectDelimiter(text) {
  const isSingleLine = !text.trim().includes('\n');
  const delimiters = isSingleLine ? ['\t', ';', ','] : ['\t', ';'];
  return delimiters.find((delimiter) => text.includes(delimiter)) ?? '\t';
}

function readCells(text) {
  const { data, errors } = Papa.parse(text, { delimiter: detectDelimiter(text) });
  const cells = data
    .flatMap((values, index) =>
      values.map((value) => ({
        value: value.trim(),
        hasQuoteError: errors.some(({ row }) => row === index),
      })),
    )
    .filter(({ value }) => value);
  const hasHeader = cells.length > 1 && HEADER_PATTERN.test(cells[0].value);
  return hasHeader ? cells.slice(1) : cells;
}

/**
 * Parses typed or pasted location names into `{ index, name, status }`. `status` is 'new', 'invalid',
 * 'invalid_quotes' or 'duplicate' (of one of `existingNames` or of an earlier name, ignoring letter case).
 */
export function parseLocationList(text, existingNames) {
  const knownNames = new Set(existingNames.map((name) => name.toLowerCase()));

  return readCells(text.replace(/\r\n?/g, '\n')).map(({ value, hasQuoteError }, index) => {
    const { success, data: name } = locationNameSchema.safeParse(value);
    if (hasQuoteError || !success) {
      return { index, name: value, status: hasQuoteError ? 'invalid_quotes' : 'invalid' };
    }
    const status = knownNames.has(name.toLowerCase()) ? 'duplicate' : 'new';
    knownNames.add(name.toLowerCase());
    return { index, name, status };
  });
}
