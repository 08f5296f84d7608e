import * as z from 'zod';
import { countDaysBetween } from '../calendar.js';
import { normalizeTagUid } from '../tag-uid.js';
import { toIsoString } from '../time.js';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;
const MAX_RANGE_DAYS = 366;

const SUPPORTED_YEAR_PATTERN = /^20\d\d-/;
// `abort` skips later refinements, whose date arithmetic throws for a year such as 0000.
const SUPPORTED_YEAR_OPTIONS = { error: 'Year must be between 2000 and 2099', abort: true };
// PostgreSQL cannot store NUL or an unpaired surrogate. With the u flag, a paired surrogate does not match.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Options for `refine`: `message` is for API clients, and forms translate `code` (see describeIssue). */
export function defineIssue(code, message, path) {
  return { params: { code, message }, path };
}

/** Returns a schema for user-entered text. The limits apply after trimming. */
export function createTextSchema(minLength, maxLength) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      defineIssue('invalid_characters', 'Text must not contain NUL characters or unpaired surrogates'),
    );
}

export const uuidSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: uuidSchema });

export const dateSchema = z.iso.date({ abort: true }).regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_OPTIONS);

/** Accepts ISO 8601 with an offset and outputs UTC with milliseconds. The year limit applies to the output. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(toIsoString)
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_OPTIONS);

export const tagUidSchema = z
  .string()
  .overwrite(normalizeTagUid)
  .regex(/^([0-9A-F]{2}){4,10}$/, 'Must be 4 to 10 bytes in hexadecimal');

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { error: 'Must not be before from', path: ['to'] })
  .refine(({ from, to }) => countDaysBetween(from, to) <= MAX_RANGE_DAYS, {
    error: `Must be at most ${MAX_RANGE_DAYS} days after from`,
    path: ['to'],
  });

export const dateRangePageQuerySchema = dateRangeSchema.safeExtend(pageQuerySchema.shape);
