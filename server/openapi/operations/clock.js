import * as z from 'zod';
import { clockActionSchema } from '@dutytap/domain/schemas/clock';
import { idParamsSchema, pageQuerySchema } from '@dutytap/domain/schemas/common';
import { CONFLICT_MESSAGES } from '../../src/clock/service.js';
import { createPageSchema, id, instant } from '../common-schemas.js';
import { locationSchema, tagSchema } from './company.js';
import { savedShiftSchema } from './schedule.js';
import { entrySchema } from './time-entries.js';

const CONFLICT_CODES = Object.keys(CONFLICT_MESSAGES);

const snapshotSchema = z.object({
  serverTime: instant,
  openEntry: z.union([entrySchema, z.null()]),
  lastScanAt: instant.nullable(),
  recentEntries: z.array(entrySchema),
  shifts: z.array(savedShiftSchema.omit({ displayName: true, isMemberActive: true })),
  tags: z.array(tagSchema.omit({ companyId: true, locationName: true, lastUsedAt: true })),
  locations: z.array(locationSchema.omit({ companyId: true })),
});

const onDutyMemberSchema = z.object({
  userId: id,
  displayName: z.string(),
  locationId: id.nullable(),
  isOnBreak: z.boolean(),
});

const conflictSchema = z.object({
  id,
  userId: id,
  clientId: id,
  entryClientId: id,
  action: z.enum(['clock_in', 'start_break', 'end_break', 'clock_out']),
  occurredAt: instant,
  tagUid: z.string().nullable(),
  isSelfReported: z.boolean(),
  code: z.enum(CONFLICT_CODES),
  dismissedAt: instant.nullable(),
});

const listedConflictSchema = conflictSchema.extend({
  displayName: z.string(),
  entryId: id.nullable(),
  entryClockInAt: instant.nullable(),
  entryClockOutAt: instant.nullable(),
});

export const CLOCK_OPERATIONS = {
  'GET /clock': {
    summary: 'Get what the app needs to clock without a connection',
    role: 'staff',
    responses: { 200: snapshotSchema },
  },
  'POST /time-entries': {
    summary: 'Record a clock action; clock_in answers 201, and every 409 is stored as a clock conflict',
    role: 'staff',
    body: clockActionSchema,
    responses: { 200: entrySchema, 201: entrySchema },
    errors: { 409: CONFLICT_CODES, 422: ['tag_not_registered'] },
  },
  'GET /on-duty': {
    summary: 'List the members who are clocked in, by name',
    role: 'staff',
    query: pageQuerySchema,
    responses: { 200: createPageSchema(onDutyMemberSchema).extend({ totalCount: z.int() }) },
  },
  'GET /team/clock-conflicts': {
    summary: 'List undismissed clock conflicts, newest first',
    role: 'manager',
    query: pageQuerySchema,
    responses: { 200: createPageSchema(listedConflictSchema) },
  },
  'POST /team/clock-conflicts/:id/dismiss': {
    summary: 'Dismiss a clock conflict',
    role: 'manager',
    params: idParamsSchema,
    responses: { 200: conflictSchema },
  },
};
