import * as z from 'zod';
import { idParamsSchema } from '@dutytap/domain/schemas/common';
import {
  bulkShiftsSchema,
  copyWeekSchema,
  newShiftSchema,
  shiftChangesSchema,
  shiftListQuerySchema,
} from '@dutytap/domain/schemas/shifts';
import { createPageSchema, id, instant } from '../common-schemas.js';

export const savedShiftSchema = z
  .object({
    id,
    companyId: id,
    userId: id,
    displayName: z.string(),
    isMemberActive: z.boolean(),
    locationId: id,
    startsAt: instant,
    endsAt: instant,
    breaks: z.array(z.object({ startsAt: instant, minutes: z.int() })),
    note: z.string().nullable(),
  })
  .meta({ id: 'Shift' });

const SHIFT_WRITE_ERRORS = { 409: ['shift_overlap'], 422: ['member_inactive', 'location_inactive'] };

export const SCHEDULE_OPERATIONS = {
  'GET /shifts': {
    summary: 'List the shifts that start in a date range, earliest first',
    role: 'staff',
    query: shiftListQuerySchema,
    responses: { 200: createPageSchema(savedShiftSchema) },
  },
  'POST /shifts': {
    summary: 'Create a shift',
    role: 'manager',
    body: newShiftSchema,
    responses: { 201: savedShiftSchema },
    errors: { 404: ['not_found'], ...SHIFT_WRITE_ERRORS },
  },
  'POST /shifts/bulk': {
    summary: 'Create several shifts atomically',
    role: 'manager',
    body: bulkShiftsSchema,
    responses: { 201: createPageSchema(savedShiftSchema) },
    errors: { 404: ['not_found'], ...SHIFT_WRITE_ERRORS },
  },
  'POST /shifts/copy-week': {
    summary: 'Copy a week atomically, without the shifts of deactivated members and archived locations',
    role: 'manager',
    body: copyWeekSchema,
    responses: { 201: z.object({ createdCount: z.int(), skippedCount: z.int() }) },
    errors: { 409: ['shift_overlap'], 422: ['invalid_shift_copy'] },
  },
  'PATCH /shifts/:id': {
    summary: 'Change a shift',
    role: 'manager',
    params: idParamsSchema,
    body: shiftChangesSchema,
    responses: { 200: savedShiftSchema },
    errors: SHIFT_WRITE_ERRORS,
  },
  'DELETE /shifts/:id': {
    summary: 'Delete a shift and unlink its entries',
    role: 'manager',
    params: idParamsSchema,
    responses: { 204: null },
  },
};
