import { mdiAlertCircleOutline } from '@mdi/js';
import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { LoadingIndicator } from './LoadingIndicator';
import { Notice } from './Notice';
import { StateMessage } from './StateMessage';

/** Shows the loading or error state of `queries`, then calls `children` with the `data` of each. */
export function QueryStatus({ queries, children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const failedQueries = queries.filter((query) => query.isError);
  const hasFailed = failedQueries.length > 0;

  if (queries.every((query) => query.data !== undefined)) {
    return (
      <>
        {hasFailed && (
          <Notice tone="warning" sx={{ mb: 2 }}>
            {t('common.refreshFailed')}
          </Notice>
        )}
        {children?.(...queries.map((query) => query.data))}
      </>
    );
  }
  if (!hasFailed) {
    return <LoadingIndicator />;
  }
  return (
    <StateMessage
      icon={mdiAlertCircleOutline}
      tone="error"
      title={t('common.loadFailed')}
      description={getErrorMessage(failedQueries[0].error)}
    >
      <Button variant="outlined" onClick={() => failedQueries.forEach((query) => query.refetch())}>
        {t('common.retry')}
      </Button>
    </StateMessage>
  );
}
