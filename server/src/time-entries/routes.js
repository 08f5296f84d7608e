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
import { loadPage } from '../http/pagination.js';
import { listEntries } from './queries.js';
import { createEntry, editEntry, getEntryWithEvents, reviewEntry } from './service.js';

const entryCursorSchema = z.object({ workDate: dateSchema, clockInAt: instantSchema, id: uuidSchema });

export function registerTimeEntryRoutes(app, { pool, guards, respondToWrite }) {
  const requireEditPermission = guards.requirePermission('editTimeEntries');

  function loadEntryPage(companyId, query) {
    return loadPage(query, entryCursorSchema, (bounds) =>
      listEntries(pool, companyId, { ...query, ...bounds }),
    );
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
    await respondToWrite(request, response, { clientId: fields.clientId, status: 201 }, (client) =>
      createEntry(client, request.actor, fields),
    );
  });

  app.patch('/time-entries/:id', requireEditPermission, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { clientId, ...update } = entryUpdateSchema.parse(request.body);
    await respondToWrite(request, response, { clientId, status: 200 }, (client) =>
      editEntry(client, request.actor, id, update),
    );
  });

  app.post('/time-entries/:id/review', requireEditPermission, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { version } = entryReviewSchema.parse(request.body);
    response.json(await runInTransaction(pool, (client) => reviewEntry(client, request.actor, id, version)));
  });
}
