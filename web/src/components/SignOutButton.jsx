import { mdiLogout } from '@mdi/js';
import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { signOut } from '../services/session-service';
import { showToast } from '../stores/toast-store';
import { Icon } from './Icon';

export function SignOutButton(buttonProps) {
  const { t } = useTranslation();
  const handleClick = () => signOut().catch(() => showToast(t('auth.signOutFailed'), 'error'));
  return (
    <Button startIcon={<Icon path={mdiLogout} />} onClick={handleClick} {...buttonProps}>
      {t('auth.signOut')}
    </Button>
  );
}
