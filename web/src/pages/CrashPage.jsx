import { mdiAlertCircleOutline } from '@mdi/js';
import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from './auth/AuthLayout';

/** Shown after a rendering error, or when a deployment has removed the script of a page. */
export function CrashPage() {
  const { t } = useTranslation();
  return (
    <AuthLayout
      icon={mdiAlertCircleOutline}
      tone="error"
      title={t('common.crash.title')}
      description={t('common.crash.description')}
    >
      <Button variant="contained" onClick={() => window.location.reload()}>
        {t('common.crash.reload')}
      </Button>
    </AuthLayout>
  );
}
