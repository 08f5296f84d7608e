import * as z from 'zod';

/**
 * The schema of a field whose input is pasted text and whose output is `listNewItems(parseRows(text))`.
 * Its messages come from `<feature>.validation`.
 */
export function createPastedListSchema({ parseRows, isValidRow, listNewItems, maxItemCount, feature }, t) {
  const itemsSchema = z
    .array(z.unknown())
    .min(1, t(`${feature}.validation.no_rows`))
    .max(maxItemCount, t('common.validation.too_many_rows', { maximum: maxItemCount }));
  return z
    .string()
    .transform(parseRows)
    .refine((rows) => rows.every(isValidRow), t(`${feature}.validation.invalid_rows`))
    .transform(listNewItems)
    .pipe(itemsSchema);
}
