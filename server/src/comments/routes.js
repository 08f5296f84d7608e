import * as z from 'zod';
import { commentCreationSchema } from '@dutytap/domain/schemas/comments';
import { idParamsSchema, instantSchema, pageQuerySchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { loadPage } from '../http/pagination.js';
import { listComments } from './queries.js';
import { createComment, deleteComment } from './service.js';

const commentCursorSchema = z.object({ createdAt: instantSchema, id: uuidSchema });

export function registerCommentRoutes(app, { pool, config, guards, respondToWrite }) {
  app.get('/comments', guards.requireMember, async (request, response) => {
    const page = await loadPage(pageQuerySchema.parse(request.query), commentCursorSchema, (bounds) =>
      listComments(pool, request.actor.companyId, bounds),
    );
    response.json(page);
  });

  app.post('/comments', guards.requireMember, async (request, response) => {
    const fields = commentCreationSchema.parse(request.body);
    await respondToWrite(request, response, { clientId: fields.clientId, status: 201 }, (client) =>
      createComment(client, request.actor, fields),
    );
  });

  app.delete('/comments/:id', guards.requireMember, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteComment({ pool, photoDirectory: config.photoDirectory }, request.actor, id);
    response.status(204).end();
  });
}
