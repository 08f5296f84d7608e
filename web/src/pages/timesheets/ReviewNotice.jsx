import { AlertTitle } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** `counts` is the response of GET /team/review-count. */
export function ReviewNotice({ counts: { entryCount, conflictCount } }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" role="status">
      <AlertTitle>{t('timesheets.review.title')}</AlertTitle>
      {entryCount > 0 && <div>{t('timesheets.review.entries', { count: entryCount })}</div>}
      {conflictCount > 0 && <div>{t('timesheets.review.conflicts', { count: conflictCount })}</div>}
      <div>{t('timesheets.review.instructions')}</div>
    </Notice>
  );
}
