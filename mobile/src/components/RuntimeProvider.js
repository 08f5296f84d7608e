import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { RuntimeContext } from '../hooks/useRuntime';
import { createRuntime } from '../services/runtime';
import { startBackgroundSync } from '../services/sync/background-sync';
import { CrashScreen } from './CrashBoundary';

/** Renders `children` once the database is open and the stored session is restored. */
export function RuntimeProvider({ services, onReady, children }) {
  const [runtime, setRuntime] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadRuntime = useCallback(() => {
    createRuntime(services)
      .then(setRuntime)
      .catch((error) => {
        services.crashReporter.reportError(error, { operation: 'startup' });
        setHasFailed(true);
      })
      .finally(() => onReady?.());
  }, [services, onReady]);

  useEffect(() => loadRuntime(), [loadRuntime]);
  useEffect(() => (runtime ? startBackgroundSync(runtime) : undefined), [runtime]);
  useEffect(() => runtime?.profileService.startProfileSync(), [runtime]);

  function retryStartup() {
    setHasFailed(false);
    loadRuntime();
  }

  if (!runtime) {
    return hasFailed ? <CrashScreen onRetry={retryStartup} /> : null;
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
