import * as z from 'zod';
import { toInstantRange } from '@dutytap/domain/calendar';
import { idParamsSchema, instantSchema, uuidSchema } from '@dutytap/domain/schemas/common';
import {
  bulkShiftsSchema,
  copyWeekSchema,
  newShiftSchema,
  shiftChangesSchema,
  shiftListQuerySchema,
} from '@dutytap/domain/schemas/shifts';
import { runInTransaction } from '../database/transaction.js';
import { getIdempotencyKey, runIdempotentWrite } from '../http/idempotency.js';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { listShifts } from './queries.js';
import { copyWeek, createShifts, editShift, removeShift } from './service.js';

const cursorSchema = z.object({ startsAt: instantSchema, id: uuidSchema });

export function registerShiftRoutes(app, { pool, guards }) {
  const requireShiftEditor = guards.requirePermission('editShifts');

  app.get('/shifts', guards.requireMember, async (request, response) => {
    const { companyId, timeZone } = request.actor;
    const { from, to, userId, cursor, limit } = shiftListQuerySchema.parse(request.query);
    const rows = await listShifts(pool, companyId, {
      ...toInstantRange({ from, to }, timeZone),
      userId,
      after: decodeCursor(cursor, cursorSchema),
      rowLimit: limit + 1,
    });
    response.json(buildPage(rows, limit, cursorSchema));
  });

  app.post('/shifts', requireShiftEditor, async (request, response) => {
    const { clientId, ...fields } = newShiftSchema.parse(request.body);
    const key = getIdempotencyKey(request, clientId);
    const { status, body } = await runIdempotentWrite(pool, key, async (client) => {
      const [shift] = await createShifts(client, request.actor, [fields]);
      return { status: 201, body: shift };
    });
    response.status(status).json(body);
  });

  app.post('/shifts/bulk', requireShiftEditor, async (request, response) => {
    const { clientId, shifts } = bulkShiftsSchema.parse(request.body);
    const key = getIdempotencyKey(request, clientId);
    const { status, body } = await runIdempotentWrite(pool, key, async (client) => ({
      status: 201,
      body: { items: await createShifts(client, request.actor, shifts), nextCursor: null },
    }));
    response.status(status).json(body);
  });

  app.post('/shifts/copy-week', requireShiftEditor, async (request, response) => {
    const { clientId, ...weekStarts } = copyWeekSchema.parse(request.body);
    const key = getIdempotencyKey(request, clientId);
    const { status, body } = await runIdempotentWrite(pool, key, async (client) => ({
      status: 201,
      body: await copyWeek(client, request.actor, weekStarts),
    }));
    response.status(status).json(body);
  });

  app.patch('/shifts/:id', requireShiftEditor, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const fields = shiftChangesSchema.parse(request.body);
    response.json(await runInTransaction(pool, (client) => editShift(client, request.actor, id, fields)));
  });

  app.delete('/shifts/:id', requireShiftEditor, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await runInTransaction(pool, (client) => removeShift(client, request.actor, id));
    response.status(204).end();
  });
}
