import * as z from 'zod';
import { toInstantRange } from '@dutytap/domain/calendar';
import { idParamsSchema, instantSchema, uuidSchema } from '@dutytap/domain/schemas/common';
import {
  bulkShiftsSchema,
  copyWeekSchema,
  newShiftSchema,
  shiftChangesSchema,
  shiftListQuerySchema,
} from '@dutytap/domain/schemas/shifts';
import { runInTransaction } from '../database/transaction.js';
import { loadPage } from '../http/pagination.js';
import { listShifts } from './queries.js';
import { copyWeek, createShifts, editShift, removeShift } from './service.js';

const shiftCursorSchema = z.object({ startsAt: instantSchema, id: uuidSchema });

export function registerShiftRoutes(app, { pool, guards, respondToWrite }) {
  const requireShiftEditor = guards.requirePermission('editShifts');

  app.get('/shifts', guards.requireMember, async (request, response) => {
    const { companyId, timeZone } = request.actor;
    const { from, to, userId, ...pageQuery } = shiftListQuerySchema.parse(request.query);
    const page = await loadPage(pageQuery, shiftCursorSchema, (bounds) =>
      listShifts(pool, companyId, { ...toInstantRange({ from, to }, timeZone), userId, ...bounds }),
    );
    response.json(page);
  });

  app.post('/shifts', requireShiftEditor, async (request, response) => {
    const { clientId, ...fields } = newShiftSchema.parse(request.body);
    await respondToWrite(request, response, { clientId, status: 201 }, async (client) => {
      const [shift] = await createShifts(client, request.actor, [fields]);
      return shift;
    });
  });

  app.post('/shifts/bulk', requireShiftEditor, async (request, response) => {
    const { clientId, shifts } = bulkShiftsSchema.parse(request.body);
    await respondToWrite(request, response, { clientId, status: 201 }, async (client) => ({
      items: await createShifts(client, request.actor, shifts),
      nextCursor: null,
    }));
  });

  app.post('/shifts/copy-week', requireShiftEditor, async (request, response) => {
    const { clientId, ...weekStarts } = copyWeekSchema.parse(request.body);
    await respondToWrite(request, response, { clientId, status: 201 }, (client) =>
      copyWeek(client, request.actor, weekStarts),
    );
  });

  app.patch('/shifts/:id', requireShiftEditor, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const fields = shiftChangesSchema.parse(request.body);
    response.json(await runInTransaction(pool, (client) => editShift(client, request.actor, id, fields)));
  });

  app.delete('/shifts/:id', requireShiftEditor, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await runInTransaction(pool, (client) => removeShift(client, request.actor, id));
    response.status(204).end();
  });
}
