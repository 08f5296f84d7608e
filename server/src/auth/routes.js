import { loginSchema, refreshSchema } from '@dutytap/domain/schemas/auth';

export function registerAuthRoutes(app, { credentialVerifier, sessionService }) {
  app.post('/auth/login', async (request, response) => {
    const { email, password } = loginSchema.parse(request.body);
    const userId = await credentialVerifier.verifyCredentials({ email, password, ipAddress: request.ip });
    response.json(await sessionService.startSession(userId));
  });

  app.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = refreshSchema.parse(request.body);
    response.json(await sessionService.refreshSession(refreshToken));
  });

  app.post('/auth/logout', async (request, response) => {
    const { refreshToken } = refreshSchema.parse(request.body);
    await sessionService.endSession(refreshToken);
    response.status(204).end();
  });
}
