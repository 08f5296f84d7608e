import * as z from 'zod';
import { idParamsSchema, instantSchema, pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { createNotFoundError } from '../http/http-error.js';
import { loadPage } from '../http/pagination.js';
import { dismissConflicts, listConflicts } from './queries.js';

const conflictCursorSchema = z.object({ occurredAt: instantSchema, id: uuidSchema });

export function registerClockConflictRoutes(app, { pool, guards }) {
  const requireEditPermission = guards.requirePermission('editTimeEntries');

  app.get('/team/clock-conflicts', guards.requirePermission('viewTeamHours'), async (request, response) => {
    const page = await loadPage(pageQuerySchema.parse(request.query), conflictCursorSchema, (bounds) =>
      listConflicts(pool, request.actor.companyId, bounds),
    );
    response.json(page);
  });

  app.post('/team/clock-conflicts/:id/dismiss', requireEditPermission, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const [conflict] = await dismissConflicts(pool, request.actor, [id]);
    if (!conflict) {
      throw createNotFoundError('Clock conflict');
    }
    response.json(conflict);
  });
}
