import * as z from 'zod';
import { getWeekRange } from '../calendar.js';
import { compareByStart, findShiftViolation } from '../shift-rules.js';
import { buildShiftTimes, normalizeTimeText } from '../shift-times.js';
import {
  createTextSchema,
  dateRangePageQuerySchema,
  dateSchema,
  defineIssue,
  instantSchema,
  uuidSchema,
} from './common.js';

export const MAX_BULK_SHIFT_COUNT = 1000;
export const MAX_SHIFT_BREAK_COUNT = 10;
const MAX_BREAK_MINUTES = 24 * 60;
const MAX_NOTE_LENGTH = 500;

const REQUEST_FIELD_NAMES = { end: 'endsAt', breakStart: 'startsAt' };
const FORM_FIELD_NAMES = { end: 'endTime', breakStart: 'startTime' };

/** Adds a violated time rule to the zod `context`. Returns `shift` with its breaks sorted by start. */
function validateShiftTimes(shift, context, fieldNames = REQUEST_FIELD_NAMES) {
  const violation = findShiftViolation(shift);
  if (violation) {
    const { code, message, breakIndex } = violation;
    const path = breakIndex === undefined ? [fieldNames.end] : ['breaks', breakIndex, fieldNames.breakStart];
    context.addIssue({ code: 'custom', ...defineIssue(code, message, path) });
  }
  return { ...shift, breaks: [...shift.breaks].sort(compareByStart) };
}

const breakMinutesSchema = z.int().min(1).max(MAX_BREAK_MINUTES);

const breaksSchema = z
  .array(z.object({ startsAt: instantSchema, minutes: breakMinutesSchema }))
  .max(MAX_SHIFT_BREAK_COUNT);

const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH)
  .nullable()
  .transform((note) => note || null);

const shiftFieldsSchema = z.object({
  userId: uuidSchema,
  locationId: uuidSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  breaks: breaksSchema.default([]),
  note: noteSchema.default(null),
});

export const shiftSchema = shiftFieldsSchema.transform(validateShiftTimes);

export const newShiftSchema = shiftFieldsSchema
  .extend({ clientId: uuidSchema })
  .transform(validateShiftTimes);

/** The server applies shiftSchema to the saved shift with these changes merged in. */
export const shiftChangesSchema = shiftFieldsSchema
  .extend({ breaks: breaksSchema, note: noteSchema })
  .partial();

export const bulkShiftsSchema = z.object({
  clientId: uuidSchema,
  shifts: z.array(shiftSchema).min(1).max(MAX_BULK_SHIFT_COUNT),
});

const weekStartSchema = dateSchema.refine(
  (date) => getWeekRange(date).from === date,
  defineIssue('not_monday', 'Must be a Monday'),
);

export const copyWeekFormSchema = z
  .object({ sourceWeekStart: weekStartSchema, targetWeekStart: weekStartSchema })
  .refine(
    ({ sourceWeekStart, targetWeekStart }) => sourceWeekStart !== targetWeekStart,
    defineIssue('same_week', 'Must differ from sourceWeekStart', ['targetWeekStart']),
  );

export const copyWeekSchema = copyWeekFormSchema.safeExtend({ clientId: uuidSchema });

export const shiftListQuerySchema = dateRangePageQuerySchema.safeExtend({ userId: uuidSchema.optional() });

const isoTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

const wallClockTimeSchema = z
  .string()
  .overwrite(normalizeTimeText)
  .refine(
    (time) => isoTimeSchema.safeParse(time).success,
    defineIssue('invalid_time', 'Must be a time from 00:00 to 23:59'),
  );

const breakMinutesTextSchema = z
  .string()
  .refine(
    (text) => breakMinutesSchema.safeParse(Number(text)).success,
    defineIssue('invalid_break_minutes', `Must be an integer from 1 to ${MAX_BREAK_MINUTES}`),
  )
  .transform(Number);

export const wallClockShiftSchema = z.object({
  date: dateSchema,
  startTime: wallClockTimeSchema,
  endTime: wallClockTimeSchema,
  savedStartsAt: instantSchema.optional(),
  savedEndsAt: instantSchema.optional(),
  breaks: z
    .array(
      z.object({
        startTime: wallClockTimeSchema,
        minutes: breakMinutesTextSchema,
        savedStartsAt: instantSchema.optional(),
      }),
    )
    .max(MAX_SHIFT_BREAK_COUNT),
});

const shiftFormFieldsSchema = wallClockShiftSchema.extend({
  userId: uuidSchema,
  locationId: uuidSchema,
  note: noteSchema,
});

const bulkShiftFormFieldsSchema = shiftFormFieldsSchema
  .omit({ userId: true, date: true })
  .extend({
    userIds: z
      .array(uuidSchema)
      .refine((userIds) => userIds.length > 0, defineIssue('no_members', 'Must not be empty')),
    dates: z
      .array(dateSchema)
      .refine((dates) => dates.length > 0, defineIssue('no_dates', 'Must not be empty')),
  })
  .refine(
    ({ userIds, dates }) => userIds.length * dates.length <= MAX_BULK_SHIFT_COUNT,
    defineIssue('too_many_shifts', `userIds and dates must give at most ${MAX_BULK_SHIFT_COUNT} shifts`, [
      'dates',
    ]),
  );

/** Accepts a wall-clock shift whose break `minutes` are text, and outputs the fields of a shift request. */
export function createShiftFormSchema(timeZone) {
  return shiftFormFieldsSchema.transform(({ userId, locationId, note, ...wallClockShift }, context) => {
    const shift = { userId, locationId, note, ...buildShiftTimes(wallClockShift, timeZone) };
    return validateShiftTimes(shift, context, FORM_FIELD_NAMES);
  });
}

/** Like createShiftFormSchema, but accepts `userIds` and `dates`, and outputs `{ shifts }` with one for each pair. */
export function createBulkShiftFormSchema(timeZone) {
  return bulkShiftFormFieldsSchema.transform(
    ({ userIds, dates, locationId, note, ...wallClockTimes }, context) => {
      const shifts = dates.flatMap((date) => {
        const times = buildShiftTimes({ ...wallClockTimes, date }, timeZone);
        const shift = validateShiftTimes({ locationId, note, ...times }, context, FORM_FIELD_NAMES);
        return userIds.map((userId) => ({ ...shift, userId }));
      });
      return { shifts };
    },
  );
}
