import * as z from 'zod';
import { createCommentSchema } from '@dutytap/domain/schemas/comments';
import { idParamsSchema, instantSchema, pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { getIdempotencyKey, runIdempotentWrite } from '../http/idempotency.js';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { listComments } from './queries.js';
import { createComment, deleteComment } from './service.js';

const commentCursorSchema = z.object({ createdAt: instantSchema, id: uuidSchema });

export function registerCommentRoutes(app, { pool, config, guards }) {
  app.get('/comments', guards.requireMember, async (request, response) => {
    const { cursor, limit } = pageQuerySchema.parse(request.query);
    const after = decodeCursor(cursor, commentCursorSchema);
    const rows = await listComments(pool, request.actor.companyId, { after, rowLimit: limit + 1 });
    response.json(buildPage(rows, limit, commentCursorSchema));
  });

  app.post('/comments', guards.requireMember, async (request, response) => {
    const fields = createCommentSchema.parse(request.body);
    const idempotencyKey = getIdempotencyKey(request, fields.clientId);
    const { status, body } = await runIdempotentWrite(pool, idempotencyKey, async (client) => ({
      status: 201,
      body: await createComment(client, request.actor, fields),
    }));
    response.status(status).json(body);
  });

  app.delete('/comments/:id', guards.requireMember, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteComment({ pool, photoDirectory: config.photoDirectory }, request.actor, id);
    response.status(204).end();
  });
}
