import { INVITATION_LIFETIME_DAYS } from '@dutytap/domain/schemas/invitations';
import { getTranslator } from '../i18n/index.js';

function buildMessage(messageName, { email, displayName, language }, values) {
  const t = getTranslator(language);
  return {
    to: email,
    subject: t(`mail.${messageName}.subject`, values),
    text: [
      t('mail.greeting', { name: displayName }),
      t(`mail.${messageName}.instruction`, values),
      values.url,
      t(`mail.${messageName}.expiry`, values),
    ].join('\n\n'),
  };
}

export function buildInvitationMessage(recipient, { companyName, url }) {
  return buildMessage('invitation', recipient, { company: companyName, url, days: INVITATION_LIFETIME_DAYS });
}

export function buildPasswordResetMessage(recipient, { url, lifetimeMinutes }) {
  return buildMessage('passwordReset', recipient, { url, minutes: lifetimeMinutes });
}
