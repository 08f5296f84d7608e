import { MINUTE_MS } from '@dutytap/domain/time';
import { HttpError } from '../http/http-error.js';
import { verifyPassword } from './passwords.js';
import { findCredentials } from './queries.js';
import { createRateLimiter, createRateLimitError } from './rate-limiter.js';

export const MAX_FAILURES_PER_ACCOUNT = 10;
// A whole hotel shares one IP address.
const MAX_FAILURES_PER_IP_ADDRESS = 300;
const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

export function createInvalidCredentialsError() {
  return new HttpError(401, 'invalid_credentials', 'Wrong e-mail or password');
}

export function createCredentialVerifier(pool) {
  const accountLimiter = createRateLimiter(pool, {
    keyPrefix: 'login_account',
    maxCount: MAX_FAILURES_PER_ACCOUNT,
    windowMs: FAILURE_WINDOW_MS,
  });
  const ipAddressLimiter = createRateLimiter(pool, {
    keyPrefix: 'login_ip_address',
    maxCount: MAX_FAILURES_PER_IP_ADDRESS,
    windowMs: FAILURE_WINDOW_MS,
  });

  async function registerAttempt(email, ipAddress) {
    const ipAddressCounter = await ipAddressLimiter.get(ipAddress);
    if (ipAddressCounter?.remainingPoints === 0) {
      throw createRateLimitError(ipAddressCounter);
    }
    // Counted before the password check and cleared on success, so parallel guesses cannot exceed the limit.
    const accountCounter = await accountLimiter.penalty(email);
    if (accountCounter.consumedPoints > MAX_FAILURES_PER_ACCOUNT) {
      throw createRateLimitError(accountCounter);
    }
  }

  async function clearFailures(email) {
    await accountLimiter.delete(email);
  }

  /** Returns `{ userId, passwordHash }`. Throws a 401 for wrong credentials, a 429 after too many failures. */
  async function verifyCredentials({ email, password, ipAddress }) {
    await registerAttempt(email, ipAddress);
    const credentials = await findCredentials(pool, email);
    if (!(await verifyPassword(password, credentials?.passwordHash))) {
      await ipAddressLimiter.penalty(ipAddress);
      throw createInvalidCredentialsError();
    }
    await clearFailures(email);
    return credentials;
  }

  return { verifyCredentials, clearFailures };
}
