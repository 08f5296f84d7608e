import * as z from 'zod';
import { listEntryTimeErrors } from '../entry-edit.js';
import { createTextSchema, defineIssue, instantSchema, uuidSchema } from './common.js';

const MIN_EDIT_REASON_LENGTH = 5;
const MAX_EDIT_REASON_LENGTH = 500;
const MAX_BREAK_COUNT = 100;
const MAX_RESOLVED_CONFLICT_COUNT = 500;

const TIME_ERROR_MESSAGES = {
  in_future: 'Must not be in the future',
  end_before_start: 'The end must be after the start',
  break_outside_entry: 'Must be between clockInAt and clockOutAt',
  break_overlap: 'Must not overlap another break',
};

const editReasonSchema = createTextSchema(MIN_EDIT_REASON_LENGTH, MAX_EDIT_REASON_LENGTH);
const versionSchema = z.int().min(1);
const breaksSchema = z
  .array(z.object({ startAt: instantSchema, endAt: instantSchema.nullable().default(null) }))
  .max(MAX_BREAK_COUNT);

/** Returns the schema for the complete times of an entry. `clockOutAt` is null while the entry is open. */
export function createEntryTimesSchema(now) {
  return z
    .object({ clockInAt: instantSchema, clockOutAt: instantSchema.nullable(), breaks: breaksSchema })
    .superRefine((times, context) => {
      for (const { code, path } of listEntryTimeErrors(times, now)) {
        context.addIssue({ code: 'custom', ...defineIssue(code, TIME_ERROR_MESSAGES[code], path) });
      }
    });
}

export function createEntryFormSchema(now) {
  return createEntryTimesSchema(now).safeExtend({ userId: uuidSchema, editReason: editReasonSchema });
}

export const editReasonFormSchema = z.object({ editReason: editReasonSchema });

const managerWriteSchema = editReasonFormSchema.extend({
  clientId: uuidSchema,
  resolvedConflictIds: z.array(uuidSchema).max(MAX_RESOLVED_CONFLICT_COUNT).default([]),
});

export const entryCreationSchema = managerWriteSchema.extend({
  userId: uuidSchema,
  clockInAt: instantSchema,
  clockOutAt: instantSchema,
  breaks: breaksSchema.default([]),
});

export const entryUpdateSchema = managerWriteSchema.extend({
  version: versionSchema,
  clockInAt: instantSchema.optional(),
  clockOutAt: instantSchema.optional(),
  breaks: breaksSchema.optional(),
  isVoided: z.boolean().optional(),
});

export const entryReviewSchema = z.object({ version: versionSchema.optional() }).default({});
