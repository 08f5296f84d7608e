import * as z from 'zod';
import { idParamsSchema, pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { createTagSchema, tagLabelSchema, updateTagSchema } from '@dutytap/domain/schemas/nfc-tags';
import { getIdempotencyKey, runIdempotentWrite } from '../http/idempotency.js';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { listTags } from './queries.js';
import { editTag, registerTag } from './service.js';

const tagCursorSchema = z.object({ label: tagLabelSchema, id: uuidSchema });

export function registerNfcTagRoutes(app, { pool, guards }) {
  const requireAdmin = guards.requirePermission('manageNfcTags');

  app.get('/nfc-tags', requireAdmin, async (request, response) => {
    const { cursor, limit } = pageQuerySchema.parse(request.query);
    const after = decodeCursor(cursor, tagCursorSchema);
    const rows = await listTags(pool, request.actor.companyId, { after, rowLimit: limit + 1 });
    response.json(buildPage(rows, limit, tagCursorSchema));
  });

  app.post('/nfc-tags', requireAdmin, async (request, response) => {
    const { clientId, ...fields } = createTagSchema.parse(request.body);
    const outcome = await runIdempotentWrite(pool, getIdempotencyKey(request, clientId), async (client) => ({
      status: 201,
      body: await registerTag(client, request.actor.companyId, fields),
    }));
    response.status(outcome.status).json(outcome.body);
  });

  app.patch('/nfc-tags/:id', requireAdmin, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = updateTagSchema.parse(request.body);
    response.json(await editTag(pool, request.actor.companyId, id, changes));
  });
}
