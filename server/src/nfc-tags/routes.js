import * as z from 'zod';
import { idParamsSchema, pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { tagCreationSchema, tagLabelSchema, tagUpdateSchema } from '@dutytap/domain/schemas/nfc-tags';
import { loadPage } from '../http/pagination.js';
import { listTags } from './queries.js';
import { editTag, registerTag } from './service.js';

const tagCursorSchema = z.object({ label: tagLabelSchema, id: uuidSchema });

export function registerNfcTagRoutes(app, { pool, guards, respondToWrite }) {
  const requireAdmin = guards.requirePermission('manageNfcTags');

  app.get('/nfc-tags', requireAdmin, async (request, response) => {
    const page = await loadPage(pageQuerySchema.parse(request.query), tagCursorSchema, (bounds) =>
      listTags(pool, request.actor.companyId, bounds),
    );
    response.json(page);
  });

  app.post('/nfc-tags', requireAdmin, async (request, response) => {
    const { clientId, ...fields } = tagCreationSchema.parse(request.body);
    await respondToWrite(request, response, { clientId, status: 201 }, (client) =>
      registerTag(client, request.actor.companyId, fields),
    );
  });

  app.patch('/nfc-tags/:id', requireAdmin, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = tagUpdateSchema.parse(request.body);
    response.json(await editTag(pool, request.actor.companyId, id, changes));
  });
}
