import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastActionTime } from '@dutytap/domain/clock';
import { suggestClockOutTime } from '@dutytap/domain/forgotten-clock-out';
import { isBefore } from '@dutytap/domain/time';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { InstantField } from '../../components/DateTimeFields';
import { StateMessage } from '../../components/StateMessage';
import { useFormatters } from '../../hooks/useFormatters';

/** `requestedAt` is the time of the tap or scan, and the latest end that can be chosen. */
export function ForgottenClockOutSheet({ entry, shifts, requestedAt, onEndEarlier, onEndNow, onDismiss }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const [endedAt, setEndedAt] = useState(() => suggestClockOutTime(entry, shifts, requestedAt));

  function getValidationMessage() {
    const lastActionAt = getLastActionTime(entry);
    if (isBefore(endedAt, lastActionAt)) {
      return t('clock.forgotten.tooEarly', { time: formatDateTime(lastActionAt) });
    }
    return isBefore(requestedAt, endedAt)
      ? t('clock.forgotten.tooLate', { time: formatDateTime(requestedAt) })
      : null;
  }
  const validationMessage = getValidationMessage();

  return (
    <BottomSheet onDismiss={onDismiss}>
      <StateMessage
        icon="clock-alert-outline"
        tone="warning"
        title={t('clock.forgotten.title')}
        description={t('clock.forgotten.description', { time: formatDateTime(entry.clockInAt) })}
      />
      <InstantField
        label={t('common.end')}
        value={endedAt}
        errorMessage={validationMessage}
        onChange={setEndedAt}
      />
      <ActionButton
        label={t('clock.forgotten.endedEarlier', { time: formatTime(endedAt) })}
        isDisabled={Boolean(validationMessage)}
        onPress={() => onEndEarlier(endedAt)}
      />
      <ActionButton variant="outlined" label={t('clock.forgotten.endsNow')} onPress={onEndNow} />
      <ActionButton variant="text" label={t('common.cancel')} onPress={onDismiss} />
    </BottomSheet>
  );
}
