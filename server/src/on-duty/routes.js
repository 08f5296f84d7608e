import * as z from 'zod';
import { pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { displayNameSchema } from '@dutytap/domain/schemas/members';
import { loadPage } from '../http/pagination.js';
import { countOnDutyMembers, listOnDutyMembers } from './queries.js';

const onDutyCursorSchema = z.object({ displayName: displayNameSchema, userId: uuidSchema });

export function registerOnDutyRoutes(app, { pool, guards }) {
  app.get('/on-duty', guards.requireMember, async (request, response) => {
    const { companyId } = request.actor;
    const page = await loadPage(pageQuerySchema.parse(request.query), onDutyCursorSchema, (bounds) =>
      listOnDutyMembers(pool, companyId, bounds),
    );
    response.json({ ...page, totalCount: await countOnDutyMembers(pool, companyId) });
  });
}
