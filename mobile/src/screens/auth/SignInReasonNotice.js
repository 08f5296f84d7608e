import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSession } from '../../hooks/useSession';

/** Tells a user who did not sign out why the password is needed. */
export function SignInReasonNotice() {
  const { t } = useTranslation();
  const { expiredUser, lock } = useSession();
  const messageByFallbackReason = {
    too_many_failures: t('auth.lock.tooManyFailures'),
    unavailable: t('auth.lock.unavailable'),
  };
  const message = expiredUser ? t('auth.sessionExpired') : messageByFallbackReason[lock?.fallbackReason];
  return message ? <Notice tone="primary" icon="information-outline" message={message} /> : null;
}
