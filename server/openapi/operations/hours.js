import * as z from 'zod';
import { exportQuerySchema } from '@dutytap/domain/schemas/exports';
import {
  hoursQuerySchema,
  reviewCountQuerySchema,
  teamHoursQuerySchema,
} from '@dutytap/domain/schemas/hours';
import { createPageSchema, date, id, instant } from '../common-schemas.js';
import { linkedShiftSchema } from './time-entries.js';

const totalsSchema = z.object({ workedMinutes: z.int(), breakDurationMinutes: z.int(), entryCount: z.int() });

const shiftTotalsSchema = totalsSchema.extend({
  userId: id,
  displayName: z.string(),
  shiftId: id.nullable(),
  shift: linkedShiftSchema,
  clockInAt: instant,
  workDate: date,
});

const reportSchema = totalsSchema
  .extend({
    members: z.array(totalsSchema.extend({ userId: id, displayName: z.string() })),
    days: z.array(totalsSchema.extend({ date })),
    ...createPageSchema(shiftTotalsSchema).partial().shape,
  })
  .meta({
    id: 'HoursReport',
    description: 'With groupBy=shift, items and nextCursor are a page of shift totals',
  });

export const HOURS_OPERATIONS = {
  'GET /hours': {
    summary: "Get the caller's totals",
    role: 'staff',
    query: hoursQuerySchema,
    responses: { 200: reportSchema },
  },
  'GET /team/hours': {
    summary: "Get the company's totals",
    role: 'manager',
    query: teamHoursQuerySchema,
    responses: { 200: reportSchema },
  },
  'GET /team/review-count': {
    summary: 'Count the entries and clock conflicts that need review',
    role: 'manager',
    query: reviewCountQuerySchema,
    responses: { 200: z.object({ count: z.int(), entryCount: z.int(), conflictCount: z.int() }) },
  },
  'GET /team/time-entries.csv': {
    summary: 'Export one row per entry',
    role: 'manager',
    query: exportQuerySchema,
    responses: { 200: z.string() },
    responseType: 'text/csv',
  },
  'GET /team/hours.csv': {
    summary: 'Export one row of totals per member',
    role: 'manager',
    query: exportQuerySchema,
    responses: { 200: z.string() },
    responseType: 'text/csv',
  },
};
