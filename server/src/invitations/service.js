import { newPasswordSchema } from '@dutytap/domain/schemas/password-reset';
import { hashPassword } from '../auth/passwords.js';
import { insertUser } from '../auth/queries.js';
import { hashSecretToken } from '../auth/secret-tokens.js';
import { runInTransaction } from '../database/transaction.js';
import { createNotFoundError, HttpError } from '../http/http-error.js';
import { insertMembership } from '../members/queries.js';
import {
  deleteInvitationByTokenHash,
  findInvitationByTokenHash,
  listMemberEmails,
  upsertInvitations,
} from './queries.js';

/** Saves all `invitees`, or none when one of them is already a member. */
export async function createInvitations(client, companyId, invitees, language) {
  const inviteeEmails = invitees.map((invitee) => invitee.email);
  const emails = await listMemberEmails(client, companyId, inviteeEmails);
  if (emails.length > 0) {
    throw new HttpError(409, 'already_member', `Already a member: ${emails.join(', ')}`, { emails });
  }
  return upsertInvitations(client, companyId, invitees, language);
}

/** Throws a 404 for a token that is unknown, expired, replaced, revoked or used. */
export async function getInvitationByToken(pool, invitationToken) {
  const invitation = await findInvitationByTokenHash(pool, hashSecretToken(invitationToken));
  if (!invitation) {
    throw createNotFoundError('Invitation');
  }
  return invitation;
}

async function consumeInvitation(client, invitationToken) {
  const invitation = await deleteInvitationByTokenHash(client, hashSecretToken(invitationToken));
  if (!invitation) {
    throw createNotFoundError('Invitation');
  }
  return invitation;
}

async function acceptAsNewUser(pool, invitationToken, password) {
  newPasswordSchema.parse({ password });
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async (client) => {
    const invitation = await consumeInvitation(client, invitationToken);
    const isPasswordUntrusted = invitation.deliveryChannel === 'admin';
    const userId = await insertUser(client, { ...invitation, passwordHash, isPasswordUntrusted });
    if (!userId) {
      throw new HttpError(409, 'account_exists', 'A concurrent request created an account for this email');
    }
    await insertMembership(client, invitation, userId);
    return { userId, passwordHash };
  });
}

/** Creates the membership, and the user if there is none. Returns the credentials for a new session. */
export async function acceptInvitation(
  { pool, credentialVerifier },
  { invitationToken, password, ipAddress },
) {
  const { email, accountStatus } = await getInvitationByToken(pool, invitationToken);
  if (accountStatus === 'new') {
    return acceptAsNewUser(pool, invitationToken, password);
  }
  const credentials = await credentialVerifier.verifyCredentials({ email, password, ipAddress });
  if (accountStatus === 'password_reset_required') {
    throw new HttpError(409, 'password_reset_required', 'Reset the password before joining another company');
  }
  await runInTransaction(pool, async (client) => {
    const invitation = await consumeInvitation(client, invitationToken);
    await insertMembership(client, invitation, credentials.userId);
  });
  return credentials;
}
