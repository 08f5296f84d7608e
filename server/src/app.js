import cookieParser from 'cookie-parser';
import express from 'express';
import helmet, { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { API_RESPONSE_HEADER } from '@dutytap/domain/api-protocol';
import { WEB_BASE_PATH } from '@dutytap/domain/web-platform';
import { createAccessTokens } from './auth/access-tokens.js';
import { createCredentialVerifier } from './auth/credential-verifier.js';
import { createSessionService } from './auth/service.js';
import { createSessionTransport } from './auth/session-transport.js';
import { createWriteResponder } from './http/idempotency.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/error-handler.js';
import { createGuards } from './middleware/guards.js';
import { createRequestLogger } from './middleware/request-logger.js';
import { registerRoutes } from './routes.js';

const MAX_JSON_BODY_SIZE = '1mb';

function setApiHeaders(request, response, next) {
  response.setHeader(API_RESPONSE_HEADER, '1');
  // Responses depend on the Authorization and X-Company-Id headers, which HTTP caches do not key on.
  response.setHeader('Cache-Control', 'no-store');
  next();
}

// The policies for documents do nothing for JSON responses, so API requests do not pay for them.
function createDocumentHeaders({ isHttps }) {
  // Over plain HTTP, this directive would make browsers request the web platform's files through HTTPS.
  const directives = { upgradeInsecureRequests: isHttps ? [] : null };
  return helmet({ contentSecurityPolicy: { directives } });
}

/** `mailer` is null when the server sends no e-mail. */
export function createApp({ pool, config, logger, mailer }) {
  const accessTokens = createAccessTokens(config.jwtSecret);
  const guards = createGuards({ pool, accessTokens });
  const sessionService = createSessionService({ pool, accessTokens });
  const sessionTransport = createSessionTransport(config);
  const credentialVerifier = createCredentialVerifier(pool);
  const respondToWrite = createWriteResponder(pool);

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(strictTransportSecurity(), xContentTypeOptions());
  app.use(WEB_BASE_PATH, createDocumentHeaders(config));
  app.use(setApiHeaders);
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use('/auth', cookieParser());
  registerRoutes(app, {
    pool,
    config,
    logger,
    mailer,
    guards,
    sessionService,
    sessionTransport,
    credentialVerifier,
    respondToWrite,
  });
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
