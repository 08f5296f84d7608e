import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { alignBreakDates, alignEndDate, suggestBreak } from '@dutytap/domain/entry-draft';
import { listEntryTimeErrors, normalizeEntryTimes } from '@dutytap/domain/entry-edit';
import { formatMinutes } from '@dutytap/domain/formatting';
import { ActionButton } from '../../components/ActionButton';
import { InstantField } from '../../components/DateTimeFields';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../hooks/useMember';
import { BreakField } from './BreakField';

const TIME_FIELD_NAMES = ['clockInAt', 'clockOutAt', 'breaks'];

function WorkedTimeNotice({ times, now }) {
  const { t } = useTranslation();
  if (listEntryTimeErrors(times, now).length > 0) {
    return null;
  }
  const message = times.clockOutAt
    ? t('clock.workedTotal', { worked: formatMinutes(normalizeEntryTimes(times).workedMinutes) })
    : t('hours.form.staysOpen');
  return <Notice tone="primary" icon="timer-outline" message={message} />;
}

/** The start, end and breaks of the entry `form`. The end of a new entry follows its start date. */
export function EntryTimeFields({ form: { control, setValue, trigger }, isNewEntry, now }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { errors } = useFormState({ control });
  const [clockInAt, clockOutAt, breaks] = useWatch({ control, name: TIME_FIELD_NAMES });
  const times = { clockInAt, clockOutAt, breaks };

  function updateTimes(changes) {
    const changedTimes = { ...times, ...changes };
    const newTimes = { ...changedTimes, breaks: alignBreakDates(changedTimes, timeZone) };
    for (const name of TIME_FIELD_NAMES) {
      setValue(name, newTimes[name], { shouldDirty: true });
    }
    trigger(TIME_FIELD_NAMES);
  }

  function updateStart(newClockInAt) {
    updateTimes({
      clockInAt: newClockInAt,
      clockOutAt: isNewEntry ? alignEndDate(times, newClockInAt, timeZone) : clockOutAt,
    });
  }

  function replaceBreak(oldBreak, newBreak) {
    updateTimes({ breaks: breaks.map((entryBreak) => (entryBreak === oldBreak ? newBreak : entryBreak)) });
  }

  return (
    <>
      <InstantField
        label={t('common.start')}
        value={clockInAt}
        errorMessage={errors.clockInAt?.message}
        onChange={updateStart}
      />
      {clockOutAt && (
        <InstantField
          label={t('common.end')}
          value={clockOutAt}
          errorMessage={errors.clockOutAt?.message}
          onChange={(newClockOutAt) => updateTimes({ clockOutAt: newClockOutAt })}
        />
      )}
      <SectionTitle>{t('common.breaks')}</SectionTitle>
      {breaks.map((entryBreak, index) => (
        <BreakField
          key={index}
          entryBreak={entryBreak}
          times={times}
          errorMessage={errors.breaks?.[index]?.message}
          onChange={(newBreak) => replaceBreak(entryBreak, newBreak)}
          onRemove={() => updateTimes({ breaks: breaks.filter((otherBreak) => otherBreak !== entryBreak) })}
        />
      ))}
      <ActionButton
        variant="tonal"
        icon="plus"
        label={t('common.addBreak')}
        onPress={() => updateTimes({ breaks: [...breaks, suggestBreak(times, now)] })}
      />
      <WorkedTimeNotice times={times} now={now} />
    </>
  );
}
