import * as z from 'zod';
import { dateRangePageQuerySchema, instantSchema, uuidSchema } from '@dutytap/domain/schemas/common';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { listMemberEntries } from './queries.js';

const entryCursorSchema = z.object({ clockInAt: instantSchema, id: uuidSchema });

export function registerTimeEntryRoutes(app, { pool, guards }) {
  app.get('/time-entries', guards.requireMember, async (request, response) => {
    const { from, to, cursor, limit } = dateRangePageQuerySchema.parse(request.query);
    const after = decodeCursor(cursor, entryCursorSchema);
    const rows = await listMemberEntries(pool, request.actor, { from, to, after, rowLimit: limit + 1 });
    response.json(buildPage(rows, limit, entryCursorSchema));
  });
}
