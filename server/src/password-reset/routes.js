import { resolveLanguage } from '@dutytap/domain/languages';
import { requestPasswordResetSchema, resetPasswordSchema } from '@dutytap/domain/schemas/password-reset';
import { MINUTE_MS } from '@dutytap/domain/time';
import { createRateLimiter, createRateLimitError } from '../auth/rate-limiter.js';
import { HttpError } from '../http/http-error.js';
import { buildPasswordResetMessage } from '../mail/messages.js';
import { createPasswordReset, resetPassword } from './service.js';

export const MAX_REQUESTS_PER_EMAIL = 3;
const REQUEST_WINDOW_MS = 15 * MINUTE_MS;
const URL_LIFETIME_MINUTES = 60;

export function registerPasswordResetRoutes(app, { pool, config, logger, mailer, credentialVerifier }) {
  const requestLimiter = createRateLimiter(pool, {
    keyPrefix: 'password_reset',
    maxCount: MAX_REQUESTS_PER_EMAIL,
    windowMs: REQUEST_WINDOW_MS,
  });

  // Not awaited: the SMTP server's response time and failures would reveal that the account exists.
  function sendEmailInBackground(passwordReset, fallbackLanguage) {
    const { user } = passwordReset;
    const language = resolveLanguage(user.locale, [fallbackLanguage]);
    mailer
      .sendMail(buildPasswordResetMessage({ ...user, language }, passwordReset))
      .catch((error) => logger.warn({ err: error }, 'Password reset e-mail failed'));
  }

  app.post('/auth/request-password-reset', async (request, response) => {
    const { email, language } = requestPasswordResetSchema.parse(request.body);
    if (!mailer) {
      throw new HttpError(409, 'email_not_configured', 'The server sends no e-mail; contact its operator');
    }
    const counter = await requestLimiter.penalty(email);
    if (counter.consumedPoints > MAX_REQUESTS_PER_EMAIL) {
      throw createRateLimitError(counter);
    }
    const passwordReset = await createPasswordReset(pool, {
      email,
      lifetimeMinutes: URL_LIFETIME_MINUTES,
      publicUrl: config.publicUrl,
    });
    if (passwordReset) {
      sendEmailInBackground(passwordReset, language);
    }
    response.status(204).end();
  });

  app.post('/auth/reset-password', async (request, response) => {
    const email = await resetPassword(pool, resetPasswordSchema.parse(request.body));
    await credentialVerifier.clearFailures(email);
    response.status(204).end();
  });
}
