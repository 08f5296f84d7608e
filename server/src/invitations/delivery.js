// Tokens are issued after the invitation's transaction, so they never reach idempotent_writes.
import { resolveLanguage } from '@dutytap/domain/languages';
import { generateSecretToken } from '../auth/secret-tokens.js';
import { buildInvitationMessage } from '../mail/messages.js';
import { buildInvitationUrl } from '../web-platform/page-urls.js';
import { findInvitation, markEmailFailed, setInvitationToken } from './queries.js';

// SMTP servers limit the concurrent connections per client.
const BATCH_SIZE = 3;

export function createInvitationDelivery({ pool, config, logger, mailer }) {
  async function issueUrl(invitation, deliveryChannel) {
    const { token, tokenHash } = generateSecretToken();
    const mailValues = await setInvitationToken(pool, invitation.id, { tokenHash, deliveryChannel });
    return mailValues && { ...mailValues, url: buildInvitationUrl(config.publicUrl, token) };
  }

  async function deliverToAdmin(invitation) {
    const mailValues = await issueUrl(invitation, 'admin');
    return { ...invitation, invitationUrl: mailValues?.url };
  }

  /** An SMTP timeout aborts `abortController`, so the remaining e-mails fail without a timeout each. */
  async function sendEmail(invitation, mailValues, abortController) {
    const language = resolveLanguage(mailValues.userLocale, [mailValues.language]);
    try {
      abortController.signal.throwIfAborted();
      await mailer.sendMail(buildInvitationMessage({ ...invitation, language }, mailValues));
    } catch (error) {
      if (error.code === 'ETIMEDOUT') {
        abortController.abort(error);
      }
      logger.warn({ err: error, invitationId: invitation.id }, 'Invitation e-mail failed');
      await markEmailFailed(pool, invitation.id);
    }
  }

  async function deliverByEmail(invitation, abortController) {
    const mailValues = await issueUrl(invitation, 'email');
    if (mailValues) {
      await sendEmail(invitation, mailValues, abortController);
    }
    return (await findInvitation(pool, invitation.id)) ?? invitation;
  }

  /** Returns `invitations` with their resulting `status`, and with `invitationUrl` when there is no mailer. */
  async function deliverInvitations(invitations) {
    const abortController = new AbortController();
    const deliverInvitation = (invitation) =>
      mailer ? deliverByEmail(invitation, abortController) : deliverToAdmin(invitation);
    const results = [];
    for (let index = 0; index < invitations.length; index += BATCH_SIZE) {
      const batch = invitations.slice(index, index + BATCH_SIZE);
      results.push(...(await Promise.all(batch.map(deliverInvitation))));
    }
    return results;
  }

  return { deliverInvitations };
}
