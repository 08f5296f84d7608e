import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getClockStatus } from '@dutytap/domain/clock';
import { isClockOutForgotten } from '@dutytap/domain/forgotten-clock-out';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { useClockActions } from '../../hooks/useClockActions';
import { useMember } from '../../hooks/useMember';
import { useNfcSupport } from '../../hooks/useNfcSupport';
import { useRuntime } from '../../hooks/useRuntime';
import { useTagScanner } from '../../hooks/useTagScanner';
import { beginCheckIn } from '../../services/nfc/check-in';
import { CheckInSheet } from './CheckInSheet';
import { CLOCK_ACTION_ICONS } from './clock-action-icons';
import { ForgottenClockOutSheet } from './ForgottenClockOutSheet';
import { RoundActionButton } from './RoundActionButton';
import { useCheckInMessage } from './useCheckInMessage';

const ACTIONS_BY_STATUS = {
  off: { primaryAction: 'clock_in' },
  on_duty: { primaryAction: 'clock_out', secondaryAction: 'start_break' },
  on_break: { primaryAction: 'end_break', secondaryAction: 'clock_out' },
};

export function ClockControls({ clockState }) {
  const { t } = useTranslation();
  const member = useMember();
  const runtime = useRuntime();
  const isNfcSupported = useNfcSupport();
  const describeOutcome = useCheckInMessage();
  const scanner = useTagScanner({ beginScan: () => beginCheckIn(runtime, member), describeOutcome });
  const { recordAction, isLocked } = useClockActions();
  const [forgottenClockOut, setForgottenClockOut] = useState(null);
  const { openEntry, shifts } = clockState;
  const { primaryAction, secondaryAction } = ACTIONS_BY_STATUS[getClockStatus(openEntry)];

  function requestAction(action) {
    const requestedAt = runtime.deviceClock.getNow();
    if (action === 'clock_out' && isClockOutForgotten(openEntry, shifts, requestedAt)) {
      setForgottenClockOut({ entry: openEntry, requestedAt });
      AccessibilityInfo.announceForAccessibility(t('clock.forgotten.title'));
      return;
    }
    recordAction({ action });
  }

  function closeForgottenEntry(actionFields) {
    setForgottenClockOut(null);
    recordAction({ action: 'clock_out', entryClientId: forgottenClockOut.entry.clientId, ...actionFields });
  }

  return (
    <>
      <RoundActionButton
        action={primaryAction}
        isLocked={isLocked}
        onPress={() => requestAction(primaryAction)}
      />
      {(secondaryAction || isNfcSupported) && (
        <ButtonRow>
          {secondaryAction && (
            <ActionButton
              key={secondaryAction}
              variant="outlined"
              icon={CLOCK_ACTION_ICONS[secondaryAction]}
              label={t(`clock.actions.${secondaryAction}`)}
              isDisabled={isLocked}
              onPress={() => requestAction(secondaryAction)}
            />
          )}
          {isNfcSupported && (
            <ActionButton
              variant="tonal"
              icon="nfc"
              label={t('nfc.scanButton')}
              isDisabled={isLocked}
              onPress={scanner.startScan}
            />
          )}
        </ButtonRow>
      )}
      <CheckInSheet scanner={scanner} clockState={clockState} onManualAction={requestAction} />
      {forgottenClockOut && (
        <ForgottenClockOutSheet
          entry={forgottenClockOut.entry}
          requestedAt={forgottenClockOut.requestedAt}
          shifts={shifts}
          onEndNow={() => closeForgottenEntry({})}
          onEndEarlier={(occurredAt) => closeForgottenEntry({ occurredAt, isSelfReported: true })}
          onDismiss={() => setForgottenClockOut(null)}
        />
      )}
    </>
  );
}
