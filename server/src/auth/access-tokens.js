import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { createUnauthorizedError } from '../http/http-error.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';

export function createAccessTokens(jwtSecret) {
  // Given raw bytes, jose would import the key again on every call.
  const keyPromise = subtle.importKey(
    'raw',
    Buffer.from(jwtSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  async function signToken({ sessionId, userId }) {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setIssuedAt()
      .setExpirationTime(ACCESS_TOKEN_LIFETIME)
      .sign(await keyPromise);
  }

  /** Returns the session ID in `accessToken`, or throws a 401. */
  async function verifyToken(accessToken) {
    try {
      const { payload } = await jwtVerify(accessToken, await keyPromise, { algorithms: [ALGORITHM] });
      return payload.sid;
    } catch {
      throw createUnauthorizedError('Access token is invalid or expired');
    }
  }

  return { signToken, verifyToken };
}
