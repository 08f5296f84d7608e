import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { TAP_LOCK_MS } from '../constants/interaction';
import { useErrorMessage } from './useErrorMessage';
import { useFormatters } from './useFormatters';
import { useMember } from './useMember';
import { useRuntime } from './useRuntime';

/** Records clock actions from buttons, and confirms each with haptics and a toast once it is committed. */
export function useClockActions() {
  const { t } = useTranslation();
  const member = useMember();
  const { clockService, crashReporter, haptics } = useRuntime();
  const { formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage('clock');
  const [isLocked, setIsLocked] = useState(false);
  // Two taps can arrive before the state above has rendered.
  const isLockedRef = useRef(false);

  function updateLock(nextIsLocked) {
    isLockedRef.current = nextIsLocked;
    setIsLocked(nextIsLocked);
  }

  function announceResult({ clockActions, conflictCode }) {
    if (conflictCode) {
      haptics.signalWarning();
      showToast(getErrorMessage({ code: conflictCode }), 'warning');
      return;
    }
    const [{ action, occurredAt }] = clockActions;
    haptics.signalSuccess();
    showToast(t(`clock.confirmations.${action}`, { time: formatTime(occurredAt) }));
  }

  function announceFailure(error) {
    crashReporter.reportError(error, { operation: 'record_clock_action' });
    haptics.signalError();
    showToast(t('clock.notSaved'), 'error');
  }

  async function recordAction(actionInput) {
    if (isLockedRef.current) {
      return;
    }
    updateLock(true);
    await clockService.recordActions(member, [actionInput]).then(announceResult, announceFailure);
    setTimeout(() => updateLock(false), TAP_LOCK_MS);
  }

  return { recordAction, isLocked };
}
