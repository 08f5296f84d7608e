import * as z from 'zod';
import { pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { displayNameSchema, memberParamsSchema, memberUpdateSchema } from '@dutytap/domain/schemas/members';
import { loadPage } from '../http/pagination.js';
import { listMembers } from './queries.js';
import { changeMember } from './service.js';

const memberCursorSchema = z.object({ displayName: displayNameSchema, userId: uuidSchema });

export function registerMemberRoutes(app, { pool, guards }) {
  app.get('/members', guards.requirePermission('viewMembers'), async (request, response) => {
    const page = await loadPage(pageQuerySchema.parse(request.query), memberCursorSchema, (bounds) =>
      listMembers(pool, request.actor.companyId, bounds),
    );
    response.json(page);
  });

  app.patch('/members/:userId', guards.requirePermission('manageMembers'), async (request, response) => {
    const { userId } = memberParamsSchema.parse(request.params);
    const changes = memberUpdateSchema.parse(request.body);
    response.json(await changeMember(pool, { companyId: request.actor.companyId, userId }, changes));
  });
}
