import * as z from 'zod';
import { instantSchema, uuidSchema } from '@dutytap/domain/schemas/common';
import {
  hoursQuerySchema,
  reviewCountQuerySchema,
  teamHoursQuerySchema,
} from '@dutytap/domain/schemas/hours';
import { loadPage } from '../http/pagination.js';
import { countReviewItems, listShiftTotals, sumHours } from './queries.js';

const shiftTotalCursorSchema = z.object({ clockInAt: instantSchema, userId: uuidSchema });

export function registerHoursRoutes(app, { pool, guards }) {
  const requireViewPermission = guards.requirePermission('viewTeamHours');

  async function buildReport(companyId, { groupBy, cursor, limit, ...filter }) {
    if (!groupBy) {
      return sumHours(pool, companyId, filter);
    }
    const [totals, shiftPage] = await Promise.all([
      sumHours(pool, companyId, filter),
      loadPage({ cursor, limit }, shiftTotalCursorSchema, (page) =>
        listShiftTotals(pool, companyId, { ...filter, ...page }),
      ),
    ]);
    return { ...totals, ...shiftPage };
  }

  app.get('/hours', guards.requireMember, async (request, response) => {
    const { companyId, userId } = request.actor;
    response.json(await buildReport(companyId, { ...hoursQuerySchema.parse(request.query), userId }));
  });

  app.get('/team/hours', requireViewPermission, async (request, response) => {
    response.json(await buildReport(request.actor.companyId, teamHoursQuerySchema.parse(request.query)));
  });

  app.get('/team/review-count', requireViewPermission, async (request, response) => {
    response.json(await countReviewItems(pool, request.actor, reviewCountQuerySchema.parse(request.query)));
  });
}
