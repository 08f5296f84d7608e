import * as z from 'zod';
import {
  dateRangePageQuerySchema,
  dateSchema,
  idParamsSchema,
  instantSchema,
  uuidSchema,
} from '@dutytap/domain/schemas/common';
import { teamEntriesQuerySchema } from '@dutytap/domain/schemas/hours';
import {
  entryCreationSchema,
  entryReviewSchema,
  entryUpdateSchema,
} from '@dutytap/domain/schemas/time-entries';
import { runInTransaction } from '../database/transaction.js';
import { getIdempotencyKey, runIdempotentWrite } from '../http/idempotency.js';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { listEntries } from './queries.js';
import { createEntry, editEntry, getEntryWithEvents, reviewEntry } from './service.js';

const entryCursorSchema = z.object({ workDate: dateSchema, clockInAt: instantSchema, id: uuidSchema });

export function registerTimeEntryRoutes(app, { pool, guards }) {
  const requireEditPermission = guards.requirePermission('editTimeEntries');

  async function loadEntryPage(companyId, { cursor, limit, ...filter }) {
    const after = decodeCursor(cursor, entryCursorSchema);
    const rows = await listEntries(pool, companyId, { ...filter, after, rowLimit: limit + 1 });
    return buildPage(rows, limit, entryCursorSchema);
  }

  app.get('/time-entries', guards.requireMember, async (request, response) => {
    const { companyId, userId } = request.actor;
    response.json(
      await loadEntryPage(companyId, { ...dateRangePageQuerySchema.parse(request.query), userId }),
    );
  });

  app.get('/team/time-entries', guards.requirePermission('viewTeamHours'), async (request, response) => {
    response.json(await loadEntryPage(request.actor.companyId, teamEntriesQuerySchema.parse(request.query)));
  });

  app.get('/time-entries/:id', guards.requireMember, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getEntryWithEvents(pool, request.actor, id));
  });

  app.post('/team/time-entries', requireEditPermission, async (request, response) => {
    const fields = entryCreationSchema.parse(request.body);
    const idempotencyKey = getIdempotencyKey(request, fields.clientId);
    const { status, body } = await runIdempotentWrite(pool, idempotencyKey, async (client) => ({
      status: 201,
      body: await createEntry(client, request.actor, fields),
    }));
    response.status(status).json(body);
  });

  app.patch('/time-entries/:id', requireEditPermission, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { clientId, ...update } = entryUpdateSchema.parse(request.body);
    const idempotencyKey = getIdempotencyKey(request, clientId);
    const { status, body } = await runIdempotentWrite(pool, idempotencyKey, async (client) => ({
      status: 200,
      body: await editEntry(client, request.actor, id, update),
    }));
    response.status(status).json(body);
  });

  app.post('/time-entries/:id/review', requireEditPermission, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { version } = entryReviewSchema.parse(request.body);
    response.json(await runInTransaction(pool, (client) => reviewEntry(client, request.actor, id, version)));
  });
}
