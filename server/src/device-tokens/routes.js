import { deviceTokenDeletionSchema, deviceTokenSchema } from '@dutytap/domain/schemas/push';
import { createUnauthorizedError } from '../http/http-error.js';
import { deleteOtherSessionTokens, deleteUserDeviceToken, upsertDeviceToken } from './queries.js';

export function registerDeviceTokenRoutes(app, { pool, guards }) {
  app.post('/device-tokens', guards.requireUser, async (request, response) => {
    const { sessionId, userId } = request.actor;
    const registration = deviceTokenSchema.parse(request.body);
    // A session runs on one device, so a different token in the same session has been rotated out.
    await deleteOtherSessionTokens(pool, sessionId, registration.token);
    const deviceToken = await upsertDeviceToken(pool, sessionId, registration);
    if (!deviceToken) {
      throw createUnauthorizedError('Session was revoked during the request');
    }
    response.status(201).json({ ...deviceToken, userId });
  });

  app.delete('/device-tokens', guards.requireUser, async (request, response) => {
    const { token } = deviceTokenDeletionSchema.parse(request.body);
    await deleteUserDeviceToken(pool, request.actor.userId, token);
    response.status(204).end();
  });
}
