import * as z from 'zod';
import { createTextSchema, pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { countOnDutyMembers, listOnDutyMembers } from './queries.js';

const cursorSchema = z.object({ displayName: createTextSchema(1, Infinity), userId: uuidSchema });

export function registerOnDutyRoutes(app, { pool, guards }) {
  app.get('/on-duty', guards.requireMember, async (request, response) => {
    const { companyId } = request.actor;
    const { cursor, limit } = pageQuerySchema.parse(request.query);
    const after = decodeCursor(cursor, cursorSchema);
    const [rows, totalCount] = await Promise.all([
      listOnDutyMembers(pool, companyId, { after, rowLimit: limit + 1 }),
      countOnDutyMembers(pool, companyId),
    ]);
    response.json({ ...buildPage(rows, limit, cursorSchema), totalCount });
  });
}
