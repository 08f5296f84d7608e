import * as z from 'zod';
import { idParamsSchema, instantSchema, uuidSchema } from '@dutytap/domain/schemas/common';
import {
  attachDefectPhotosSchema,
  defectCommentSchema,
  defectCreationSchema,
  defectListQuerySchema,
  defectTransitionSchema,
} from '@dutytap/domain/schemas/defects';
import { loadPage } from '../http/pagination.js';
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

export function registerDefectRoutes(app, { pool, guards, respondToWrite }) {
  app.get('/defects', guards.requireMember, async (request, response) => {
    const { filter, status, ...pageQuery } = defectListQuerySchema.parse(request.query);
    const page = await loadPage(pageQuery, defectCursorSchema, (bounds) =>
      listDefects(pool, request.actor, { filter, status, ...bounds }),
    );
    response.json(page);
  });

  app.get('/defects/:id', guards.requireMember, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getDefectDetail(pool, request.actor, id));
  });

  app.post('/defects', guards.requireMember, async (request, response) => {
    const fields = defectCreationSchema.parse(request.body);
    await respondToWrite(request, response, { clientId: fields.clientId, status: 201 }, (client) =>
      createDefect(client, request.actor, fields),
    );
  });

  app.post('/defects/:id/transition', guards.requireMember, async (request, response) => {
    const fields = parseDefectWrite(request, defectTransitionSchema);
    await respondToWrite(request, response, { clientId: fields.clientId, status: 200 }, (client) =>
      transitionDefect(client, request.actor, fields),
    );
  });

  app.post('/defects/:id/comments', guards.requireMember, async (request, response) => {
    const fields = parseDefectWrite(request, defectCommentSchema);
    await respondToWrite(request, response, { clientId: fields.clientId, status: 201 }, (client) =>
      addDefectComment(client, request.actor, fields),
    );
  });

  app.post('/defects/:id/photos', guards.requireMember, async (request, response) => {
    const fields = parseDefectWrite(request, attachDefectPhotosSchema);
    await respondToWrite(request, response, { clientId: fields.clientId, status: 201 }, (client) =>
      attachDefectPhotos(client, request.actor, fields),
    );
  });
}
