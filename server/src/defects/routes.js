import * as z from 'zod';
import { idParamsSchema, instantSchema, uuidSchema } from '@dutytap/domain/schemas/common';
import {
  attachDefectPhotosSchema,
  createDefectCommentSchema,
  createDefectSchema,
  defectListQuerySchema,
  defectTransitionSchema,
} from '@dutytap/domain/schemas/defects';
import { getIdempotencyKey, runIdempotentWrite } from '../http/idempotency.js';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { listDefects } from './queries.js';
import {
  addDefectComment,
  attachDefectPhotos,
  createDefect,
  getDefectDetail,
  transitionDefect,
} from './service.js';

const defectCursorSchema = z.object({ createdAt: instantSchema, id: uuidSchema });

function parseDefectWrite(request, bodySchema) {
  return { defectId: idParamsSchema.parse(request.params).id, ...bodySchema.parse(request.body) };
}

export function registerDefectRoutes(app, { pool, guards }) {
  /** Responds with the result of `write(client, actor, fields)`, which commits once per `fields.clientId`. */
  async function respondToWrite(request, response, { write, fields, status }) {
    const idempotencyKey = getIdempotencyKey(request, fields.clientId);
    const outcome = await runIdempotentWrite(pool, idempotencyKey, async (client) => ({
      status,
      body: await write(client, request.actor, fields),
    }));
    response.status(outcome.status).json(outcome.body);
  }

  app.get('/defects', guards.requireMember, async (request, response) => {
    const { filter, status, cursor, limit } = defectListQuerySchema.parse(request.query);
    const after = decodeCursor(cursor, defectCursorSchema);
    const rows = await listDefects(pool, request.actor, { filter, status, after, rowLimit: limit + 1 });
    response.json(buildPage(rows, limit, defectCursorSchema));
  });

  app.get('/defects/:id', guards.requireMember, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getDefectDetail(pool, request.actor, id));
  });

  app.post('/defects', guards.requireMember, async (request, response) => {
    const fields = createDefectSchema.parse(request.body);
    await respondToWrite(request, response, { write: createDefect, fields, status: 201 });
  });

  app.post('/defects/:id/transition', guards.requireMember, async (request, response) => {
    const fields = parseDefectWrite(request, defectTransitionSchema);
    await respondToWrite(request, response, { write: transitionDefect, fields, status: 200 });
  });

  app.post('/defects/:id/comments', guards.requireMember, async (request, response) => {
    const fields = parseDefectWrite(request, createDefectCommentSchema);
    await respondToWrite(request, response, { write: addDefectComment, fields, status: 201 });
  });

  app.post('/defects/:id/photos', guards.requireMember, async (request, response) => {
    const fields = parseDefectWrite(request, attachDefectPhotosSchema);
    await respondToWrite(request, response, { write: attachDefectPhotos, fields, status: 201 });
  });
}
