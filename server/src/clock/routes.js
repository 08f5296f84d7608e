import { clockActionSchema } from '@dutytap/domain/schemas/clock';
import { getIdempotencyKey } from '../http/idempotency.js';
import { recordClockAction } from './service.js';
import { buildClockSnapshot } from './snapshot.js';

export function registerClockRoutes(app, { pool, guards }) {
  app.post('/time-entries', guards.requireMember, async (request, response) => {
    const receivedAt = new Date();
    const clockAction = clockActionSchema.parse(request.body);
    const idempotencyKey = getIdempotencyKey(request, clockAction.clientId);
    const { status, body } = await recordClockAction(pool, {
      actor: request.actor,
      clockAction,
      idempotencyKey,
      receivedAt,
    });
    response.status(status).json(body);
  });

  app.get('/clock', guards.requireMember, async (request, response) => {
    response.json(await buildClockSnapshot(pool, request.actor, new Date()));
  });
}
