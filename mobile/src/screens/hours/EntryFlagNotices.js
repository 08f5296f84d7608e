import { useTranslation } from 'react-i18next';
import { isEntryOverdue } from '@dutytap/domain/entry-review';
import { Notice } from '../../components/Notice';
import { listFlagAppearances } from './flag-appearances';

export function EntryFlagNotices({ entry, now }) {
  const { t } = useTranslation();
  return (
    <>
      {isEntryOverdue(entry, now) && (
        <Notice tone="warning" icon="timer-sand" message={t('hours.detail.overdue')} />
      )}
      {listFlagAppearances(entry).map(({ flag, tone, icon }) => (
        <Notice key={flag} tone={tone} icon={icon} message={t(`hours.flags.${flag}.description`)} />
      ))}
    </>
  );
}
