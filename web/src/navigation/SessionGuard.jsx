import { Dialog } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '../components/QueryStatus';
import { SignInPage } from '../pages/auth/SignInPage';
import { refreshSession } from '../services/session-service';
import { useSessionStore } from '../stores/session-store';
import { CompanyGuard } from './CompanyGuard';

/** Covers the page, which stays mounted so that its form keeps the input. */
function ExpiredSessionDialog() {
  const { t } = useTranslation();
  return (
    <Dialog
      open
      fullScreen
      slotProps={{
        paper: { 'aria-label': t('auth.signIn'), sx: { display: 'block', bgcolor: 'background.default' } },
      }}
    >
      <SignInPage isSessionExpired />
    </Dialog>
  );
}

/** Shows Sign-in under the requested URL, so that URL opens afterwards. */
export function SessionGuard() {
  const isRestored = useSessionStore((state) => state.isRestored);
  const userId = useSessionStore((state) => state.user?.id);
  const isExpired = useSessionStore((state) => state.accessToken === null);
  const restoreQuery = useQuery({
    queryKey: ['/auth/refresh'],
    // The session goes to the store, and a query must not resolve with undefined.
    queryFn: () => refreshSession().then(() => null),
    enabled: !isRestored,
  });

  if (!isRestored) {
    return <QueryStatus queries={[restoreQuery]} />;
  }
  if (!userId) {
    return <SignInPage />;
  }
  return (
    <>
      <CompanyGuard key={userId} userId={userId} />
      {isExpired && <ExpiredSessionDialog />}
    </>
  );
}
