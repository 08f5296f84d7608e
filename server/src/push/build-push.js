import { formatDate, joinDetails } from '@dutytap/domain/formatting';
import { resolveLanguage } from '@dutytap/domain/languages';
import { pushTargetSchema } from '@dutytap/domain/schemas/push';
import { getTranslator } from '../i18n/index.js';

/** Returns the argument of `pushSender.sendPush` for a result of findPushRecipient. */
export function buildPush(recipient, event) {
  const { userId, companyId, companyName, token, platform } = recipient;
  const language = resolveLanguage(recipient.locale, [recipient.deviceLanguage]);
  const t = getTranslator(language);
  const subject =
    event.type === 'shiftChanged' ? formatDate(event.date, 'full', language) : event.defectTitle;
  return {
    token,
    platform,
    title: t(`push.${event.type}`),
    body: joinDetails([subject, companyName]),
    data: pushTargetSchema.parse({ ...event, userId, companyId }),
  };
}
