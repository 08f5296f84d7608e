import * as z from 'zod';
import { ENTRY_FLAGS } from '@dutytap/domain/entry-flags';
import { dateRangePageQuerySchema, idParamsSchema } from '@dutytap/domain/schemas/common';
import { teamEntriesQuerySchema } from '@dutytap/domain/schemas/hours';
import {
  entryCreationSchema,
  entryReviewSchema,
  entryUpdateSchema,
} from '@dutytap/domain/schemas/time-entries';
import { createPageSchema, date, id, instant } from '../common-schemas.js';
import { savedShiftSchema } from './schedule.js';

const entryValuesSchema = z.object({
  clockInAt: instant,
  clockOutAt: instant.nullable(),
  breaks: z.array(z.object({ startAt: instant, endAt: instant.nullable() })),
  workedMinutes: z.int().nullable(),
});

export const entrySchema = z
  .object({
    id,
    companyId: id,
    userId: id,
    clientId: id,
    shiftId: id.nullable(),
    workDate: date,
    ...entryValuesSchema.shape,
    breakDurationMinutes: z.int().nullable(),
    source: z.enum(['manual', 'nfc']),
    tagId: id.nullable(),
    locationId: id.nullable(),
    clockOutTagId: id.nullable(),
    clockOutLocationId: id.nullable(),
    flags: z.array(z.enum(ENTRY_FLAGS)),
    needsReview: z.boolean(),
    isVoided: z.boolean(),
    editedBy: id.nullable(),
    editReason: z.string().nullable(),
    version: z.int(),
    syncState: z.literal('synced'),
  })
  .meta({ id: 'TimeEntry' });

export const linkedShiftSchema = savedShiftSchema
  .pick({ id: true, startsAt: true, endsAt: true, breaks: true, locationId: true })
  .nullable();

const listedEntrySchema = entrySchema
  .extend({ displayName: z.string(), shift: linkedShiftSchema })
  .meta({ id: 'ListedTimeEntry' });

const entryEventSchema = z.object({
  id,
  type: z.enum(['created', 'edited', 'voided', 'restored', 'reviewed']),
  actorId: id,
  actorName: z.string(),
  reason: z.string().nullable(),
  previousValues: entryValuesSchema.nullable(),
  newValues: entryValuesSchema.nullable(),
  at: instant,
});

const entryDetailSchema = listedEntrySchema
  .extend({ events: z.array(entryEventSchema) })
  .meta({ id: 'TimeEntryDetail' });

export const TIME_ENTRY_OPERATIONS = {
  'GET /time-entries': {
    summary: "List the caller's entries, newest first",
    role: 'staff',
    query: dateRangePageQuerySchema,
    responses: { 200: createPageSchema(listedEntrySchema) },
  },
  'GET /time-entries/:id': {
    summary: "Get an entry with its history; a manager may read any member's",
    role: 'staff',
    params: idParamsSchema,
    responses: { 200: entryDetailSchema },
  },
  'GET /team/time-entries': {
    summary: "List the company's entries, newest first; from and to are required unless needsReview is true",
    role: 'manager',
    query: teamEntriesQuerySchema,
    responses: { 200: createPageSchema(listedEntrySchema) },
  },
  'POST /team/time-entries': {
    summary: 'Add a missing entry',
    role: 'manager',
    body: entryCreationSchema,
    responses: { 201: entryDetailSchema },
    errors: { 404: ['not_found'], 409: ['entry_overlap'] },
  },
  'PATCH /time-entries/:id': {
    summary: 'Correct, close, void or restore an entry',
    role: 'manager',
    params: idParamsSchema,
    body: entryUpdateSchema,
    responses: { 200: entryDetailSchema },
    errors: { 409: ['version_conflict', 'entry_overlap'] },
  },
  'POST /time-entries/:id/review': {
    summary: "Mark an entry's flags as reviewed",
    role: 'manager',
    params: idParamsSchema,
    body: entryReviewSchema,
    responses: { 200: entryDetailSchema },
    errors: { 409: ['version_conflict'] },
  },
};
