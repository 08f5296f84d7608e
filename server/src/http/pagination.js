// Keyset pagination: a cursor encodes the sort values of the last row of the previous page.
import { createValidationError } from './http-error.js';

/** Returns the object of sort values in `cursor`, or null for the first page. */
function decodeCursor(cursor, cursorSchema) {
  if (!cursor) {
    return null;
  }
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError([{ field: 'cursor', message: 'Must be the nextCursor of a previous page' }]);
  }
}

function encodeCursor(row, cursorSchema) {
  const sortValues = Object.fromEntries(Object.keys(cursorSchema.shape).map((key) => [key, row[key]]));
  return Buffer.from(JSON.stringify(sortValues)).toString('base64url');
}

/** Returns `{ items, nextCursor }` from `listRows({ after, rowLimit })`. `after` has the cursor's sort values. */
export async function loadPage({ cursor, limit }, cursorSchema, listRows) {
  // The extra row shows that a next page exists.
  const rows = await listRows({ after: decodeCursor(cursor, cursorSchema), rowLimit: limit + 1 });
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1), cursorSchema) : null };
}
