import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense } from 'react';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { QueryStatus } from '../components/QueryStatus';
import { SignInPage } from '../pages/auth/SignInPage';
import { refreshSession } from '../services/session-service';
import { useSessionStore } from '../stores/session-store';

const CompanyGuard = lazy(() => import('./CompanyGuard'));

/** Shows Sign-in under the requested URL, so that URL opens afterwards. */
export function SessionGuard() {
  const isRestored = useSessionStore((state) => state.isRestored);
  const userId = useSessionStore((state) => state.user?.id);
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
    <Suspense fallback={<LoadingIndicator />}>
      <CompanyGuard key={userId} userId={userId} />
    </Suspense>
  );
}
