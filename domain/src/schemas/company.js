import * as z from 'zod';
import { createTextSchema, defineIssue } from './common.js';

const MAX_COMPANY_NAME_LENGTH = 100;
// Intl also accepts offsets and abbreviations ("+01:00", "EST"), which have no daylight saving rules.
const TIME_ZONE_NAME_PATTERN = /^(UTC|[a-z]+(\/[\w+-]+){1,2})$/i;

/** Returns the spelling that Intl uses for the IANA time zone `name`, or null for an unknown name. */
function findCanonicalTimeZone(name) {
  if (!TIME_ZONE_NAME_PATTERN.test(name)) {
    return null;
  }
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export const companyNameSchema = createTextSchema(1, MAX_COMPANY_NAME_LENGTH);

export const timeZoneSchema = z
  .string()
  .trim()
  .min(1, { abort: true })
  .overwrite((name) => findCanonicalTimeZone(name) ?? name)
  .refine(
    (name) => findCanonicalTimeZone(name) !== null,
    defineIssue('invalid', 'Must be an IANA time zone, such as Europe/Berlin'),
  );

export const companyUpdateSchema = z.object({
  name: companyNameSchema.optional(),
  timezone: timeZoneSchema.optional(),
});
