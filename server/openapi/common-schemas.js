// Building blocks of the response schemas. The request schemas are those of the domain package.
import * as z from 'zod';

export const id = z.guid();
export const instant = z.iso.datetime();
export const date = z.iso.date();

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
