import { clockActionSchema } from '@dutytap/domain/schemas/clock';
import { getIdempotencyKey } from '../http/idempotency.js';
import { findClockingActor } from './queries.js';
import { tryRecordClockAction } from './service.js';
import { buildClockSnapshot } from './snapshot.js';

export function registerClockRoutes(app, { pool, guards }) {
  /** Authorizes like guards.requireMember, and reads the clock context in the same round trip. */
  function loadClockingMember(request, clockAction) {
    return guards.loadMember(request, (database, session) =>
      findClockingActor(database, session, clockAction),
    );
  }

  async function recordClockAction(request, receivedAt) {
    // The query needs the parsed action, but a 401 or 403 takes precedence over a 400.
    const { data: clockAction, error: validationError } = clockActionSchema.safeParse(request.body);
    request.actor = await loadClockingMember(request, clockAction);
    if (validationError) {
      throw validationError;
    }
    const idempotencyKey = getIdempotencyKey(request, clockAction.clientId);
    const outcome = await tryRecordClockAction(pool, {
      actor: request.actor,
      clockAction,
      idempotencyKey,
      receivedAt,
    });
    // Without an outcome, another write for this member committed first: evaluate against its result.
    return outcome ?? recordClockAction(request, receivedAt);
  }

  app.post('/time-entries', async (request, response) => {
    const { status, body } = await recordClockAction(request, new Date());
    response.status(status).json(body);
  });

  app.get('/clock', async (request, response) => {
    const actor = await loadClockingMember(request);
    response.json(await buildClockSnapshot(pool, actor, new Date()));
  });
}
