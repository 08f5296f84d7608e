import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getClockStatus } from '@dutytap/domain/clock';
import { isClockOutForgotten } from '@dutytap/domain/forgotten-clock-out';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { useClockActions } from '../../hooks/useClockActions';
import { useRuntime } from '../../hooks/useRuntime';
import { CLOCK_ACTION_ICONS } from './clock-action-icons';
import { ForgottenClockOutSheet } from './ForgottenClockOutSheet';
import { RoundActionButton } from './RoundActionButton';

const ACTIONS_BY_STATUS = {
  off: { primaryAction: 'clock_in' },
  on_duty: { primaryAction: 'clock_out', secondaryAction: 'start_break' },
  on_break: { primaryAction: 'end_break', secondaryAction: 'clock_out' },
};

export function ClockControls({ clockState }) {
  const { t } = useTranslation();
  const { deviceClock } = useRuntime();
  const { recordAction, isLocked } = useClockActions();
  const [forgottenEntry, setForgottenEntry] = useState(null);
  const { openEntry, shifts } = clockState;
  const { primaryAction, secondaryAction } = ACTIONS_BY_STATUS[getClockStatus(openEntry)];

  function requestAction(action) {
    if (action === 'clock_out' && isClockOutForgotten(openEntry, shifts, deviceClock.getNow())) {
      setForgottenEntry(openEntry);
      return;
    }
    recordAction({ action });
  }

  function closeForgottenEntry(actionFields) {
    setForgottenEntry(null);
    recordAction({ action: 'clock_out', entryClientId: forgottenEntry.clientId, ...actionFields });
  }

  return (
    <>
      <RoundActionButton
        action={primaryAction}
        isLocked={isLocked}
        onPress={() => requestAction(primaryAction)}
      />
      {secondaryAction && (
        <ButtonRow>
          <ActionButton
            key={secondaryAction}
            variant="outlined"
            icon={CLOCK_ACTION_ICONS[secondaryAction]}
            label={t(`clock.actions.${secondaryAction}`)}
            isDisabled={isLocked}
            onPress={() => requestAction(secondaryAction)}
          />
        </ButtonRow>
      )}
      {forgottenEntry && (
        <ForgottenClockOutSheet
          entry={forgottenEntry}
          shifts={shifts}
          onEndNow={() => closeForgottenEntry({})}
          onEndEarlier={(occurredAt) => closeForgottenEntry({ occurredAt, isSelfReported: true })}
          onDismiss={() => setForgottenEntry(null)}
        />
      )}
    </>
  );
}
