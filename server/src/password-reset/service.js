import { hashPassword } from '../auth/passwords.js';
import { deleteUserSessions } from '../auth/queries.js';
import { generateSecretToken, hashSecretToken } from '../auth/secret-tokens.js';
import { runInTransaction } from '../database/transaction.js';
import { createNotFoundError } from '../http/http-error.js';
import { buildPasswordResetUrl } from '../web-platform/page-urls.js';
import { deleteResetToken, updatePassword, upsertResetToken } from './queries.js';

/** Returns `{ user, url, lifetimeMinutes }`, or null when `email` has no account. */
export async function createPasswordReset(database, { email, lifetimeMinutes, publicUrl }) {
  const { token, tokenHash } = generateSecretToken();
  const user = await upsertResetToken(database, { email, tokenHash, lifetimeMinutes });
  return user && { user, url: buildPasswordResetUrl(publicUrl, token), lifetimeMinutes };
}

/** Sets the password and revokes all sessions. Returns the user's e-mail address. */
export function resetPassword(pool, { resetToken, password }) {
  return runInTransaction(pool, async (client) => {
    const userId = await deleteResetToken(client, hashSecretToken(resetToken));
    if (!userId) {
      throw createNotFoundError('Password reset');
    }
    const email = await updatePassword(client, userId, await hashPassword(password));
    await deleteUserSessions(client, userId);
    return email;
  });
}
