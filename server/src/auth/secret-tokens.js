import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function hashSecretToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns a random `token` for the client and the `tokenHash` to store. */
export function generateSecretToken() {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  return { token, tokenHash: hashSecretToken(token) };
}
