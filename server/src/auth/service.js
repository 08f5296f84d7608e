import { runInTransaction } from '../database/transaction.js';
import { createUnauthorizedError } from '../http/http-error.js';
import { findUser } from '../me/queries.js';
import { createInvalidCredentialsError } from './credential-verifier.js';
import {
  deleteSessionByTokenHash,
  extendSession,
  insertRefreshToken,
  insertSession,
  lockCredentials,
  lockSessionByTokenHash,
} from './queries.js';
import { generateSecretToken, hashSecretToken } from './secret-tokens.js';

async function createSession(client, credentials) {
  // Otherwise a sign-in that overlaps a password reset would create a session that the reset does not revoke.
  if (!(await lockCredentials(client, credentials))) {
    throw createInvalidCredentialsError();
  }
  const { userId } = credentials;
  const { token, tokenHash } = generateSecretToken();
  const sessionId = await insertSession(client, userId, tokenHash);
  await insertRefreshToken(client, { sessionId, tokenHash, parentTokenHash: null });
  return { sessionId, userId, refreshToken: token };
}

/**
 * A token and all its successors stay valid until one successor is used, so a lost response signs nobody
 * out. Use after that indicates a stolen token and revokes the session. Returns null for a rejected token.
 */
async function rotateRefreshToken(client, refreshToken) {
  const tokenHash = hashSecretToken(refreshToken);
  const session = await lockSessionByTokenHash(client, tokenHash);
  if (!session) {
    return null;
  }
  const { sessionId, userId, currentTokenHash, parentTokenHash } = session;
  const isSuperseded = currentTokenHash !== tokenHash && currentTokenHash !== parentTokenHash;
  if (isSuperseded) {
    await deleteSessionByTokenHash(client, tokenHash);
    return null;
  }
  const successor = generateSecretToken();
  await extendSession(client, sessionId, tokenHash);
  await insertRefreshToken(client, { sessionId, tokenHash: successor.tokenHash, parentTokenHash: tokenHash });
  return { sessionId, userId, refreshToken: successor.token };
}

export function createSessionService({ pool, accessTokens }) {
  async function buildSessionResponse({ sessionId, userId, refreshToken }) {
    const accessToken = accessTokens.signToken({ sessionId, userId });
    return { accessToken, refreshToken, user: await findUser(pool, userId) };
  }

  /** `credentials` is the verified `{ userId, passwordHash }`. */
  async function startSession(credentials) {
    return buildSessionResponse(await runInTransaction(pool, (client) => createSession(client, credentials)));
  }

  async function refreshSession(refreshToken) {
    const session = await runInTransaction(pool, (client) => rotateRefreshToken(client, refreshToken));
    if (!session) {
      throw createUnauthorizedError('refreshToken is invalid, expired or revoked');
    }
    return buildSessionResponse(session);
  }

  async function endSession(refreshToken) {
    await deleteSessionByTokenHash(pool, hashSecretToken(refreshToken));
  }

  return { startSession, refreshSession, endSession };
}
