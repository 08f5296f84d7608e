import { loginSchema } from '@dutytap/domain/schemas/auth';
import { createUnauthorizedError } from '../http/http-error.js';

export function registerAuthRoutes(app, { mailer, credentialVerifier, sessionService, sessionTransport }) {
  app.post('/auth/login', async (request, response) => {
    const { email, password } = loginSchema.parse(request.body);
    const credentials = await credentialVerifier.verifyCredentials({
      email,
      password,
      ipAddress: request.ip,
    });
    sessionTransport.sendSession(request, response, await sessionService.startSession(credentials));
  });

  app.post('/auth/refresh', async (request, response) => {
    const refreshToken = sessionTransport.readRefreshToken(request);
    if (!refreshToken) {
      throw createUnauthorizedError('Refresh cookie is missing');
    }
    sessionTransport.sendSession(request, response, await sessionService.refreshSession(refreshToken));
  });

  app.post('/auth/logout', async (request, response) => {
    const refreshToken = sessionTransport.readRefreshToken(request);
    if (refreshToken) {
      await sessionService.endSession(refreshToken);
    }
    sessionTransport.clearRefreshCookie(request, response);
    response.status(204).end();
  });

  app.get('/auth/capabilities', (request, response) => {
    response.json({ canSendEmail: Boolean(mailer) });
  });
}
