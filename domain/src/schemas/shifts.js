import * as z from 'zod';
import { getWeekRange } from '../calendar.js';
import { compareByStart, findShiftViolation } from '../shift-rules.js';
import { buildShiftTimes } from '../shift-times.js';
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

export const copyWeekSchema = z
  .object({ clientId: uuidSchema, sourceWeekStart: weekStartSchema, targetWeekStart: weekStartSchema })
  .refine(
    ({ sourceWeekStart, targetWeekStart }) => sourceWeekStart !== targetWeekStart,
    defineIssue('same_week', 'Must differ from sourceWeekStart', ['targetWeekStart']),
  );

export const shiftListQuerySchema = dateRangePageQuerySchema.safeExtend({ userId: uuidSchema.optional() });

const wallClockTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

const breakMinutesTextSchema = z
  .string()
  .refine(
    (text) => breakMinutesSchema.safeParse(Number(text)).success,
    defineIssue('invalid_break_minutes', `Must be an integer from 1 to ${MAX_BREAK_MINUTES}`),
  )
  .transform(Number);

const shiftFormFieldsSchema = z.object({
  userId: uuidSchema,
  locationId: uuidSchema,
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
  note: noteSchema,
});

/** Accepts a wall-clock shift whose break `minutes` are text, and outputs the fields of a shift request. */
export function createShiftFormSchema(timeZone) {
  return shiftFormFieldsSchema.transform(({ userId, locationId, note, ...wallClockShift }, context) => {
    const shift = { userId, locationId, note, ...buildShiftTimes(wallClockShift, timeZone) };
    return validateShiftTimes(shift, context, FORM_FIELD_NAMES);
  });
}
