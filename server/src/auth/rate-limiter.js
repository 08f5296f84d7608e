import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { SECOND_MS } from '@dutytap/domain/time';
import { HttpError } from '../http/http-error.js';

/** The counters are in PostgreSQL, so all server instances share them. */
export function createRateLimiter(pool, { keyPrefix, maxCount, windowMs }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points: maxCount,
    duration: windowMs / SECOND_MS,
  });
}

export function createRateLimitError({ msBeforeNext }) {
  const retryAfterSeconds = Math.ceil(msBeforeNext / SECOND_MS);
  const message = `Too many attempts; retry in ${retryAfterSeconds} seconds`;
  return new HttpError(429, 'rate_limited', message, { retryAfterSeconds });
}
