import { MAX_PAGE_SIZE } from './schemas/common.js';

/** Returns all items of a list. `fetchPage({ cursor, limit })` resolves with `{ items, nextCursor }`. */
export async function collectAllItems(fetchPage) {
  const items = [];
  let cursor = null;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
