import * as z from 'zod';
import { pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { displayNameSchema, memberParamsSchema, memberUpdateSchema } from '@dutytap/domain/schemas/members';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { listMembers } from './queries.js';
import { changeMember } from './service.js';

const memberCursorSchema = z.object({ displayName: displayNameSchema, userId: uuidSchema });

export function registerMemberRoutes(app, { pool, guards }) {
  app.get('/members', guards.requirePermission('viewMembers'), async (request, response) => {
    const { cursor, limit } = pageQuerySchema.parse(request.query);
    const after = decodeCursor(cursor, memberCursorSchema);
    const rows = await listMembers(pool, request.actor.companyId, { after, rowLimit: limit + 1 });
    response.json(buildPage(rows, limit, memberCursorSchema));
  });

  app.patch('/members/:userId', guards.requirePermission('manageMembers'), async (request, response) => {
    const { userId } = memberParamsSchema.parse(request.params);
    const changes = memberUpdateSchema.parse(request.body);
    response.json(await changeMember(pool, { companyId: request.actor.companyId, userId }, changes));
  });
}
