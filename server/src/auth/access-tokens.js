import { createSigner, createVerifier } from 'fast-jwt';
import { MINUTE_MS } from '@dutytap/domain/time';
import { createUnauthorizedError } from '../http/http-error.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export function createAccessTokens(jwtSecret) {
  const signJwt = createSigner({ key: jwtSecret, algorithm: ALGORITHM, expiresIn: ACCESS_TOKEN_LIFETIME_MS });
  const verifyJwt = createVerifier({ key: jwtSecret, algorithms: [ALGORITHM] });

  function signToken({ sessionId, userId }) {
    return signJwt({ sid: sessionId, sub: userId });
  }

  /** Returns the session ID in `accessToken`, or throws a 401. */
  function verifyToken(accessToken) {
    try {
      return verifyJwt(accessToken).sid;
    } catch {
      throw createUnauthorizedError('Access token is invalid or expired');
    }
  }

  return { signToken, verifyToken };
}
