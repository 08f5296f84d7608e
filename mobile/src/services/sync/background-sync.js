import { listAccessibleCompanies } from '../../stores/session-store';

/** Starts uploading, and refreshes at start, sign-in, reconnection and foregrounding. Returns its stop function. */
export function startBackgroundSync(runtime) {
  const { appStateMonitor, networkMonitor, sessionStore, sessionService, sessionRevoker } = runtime;
  const { clockService, photoService, queueProcessor, queryClient, runInBackground } = runtime;

  // Covers every company, so that switching and scanning work offline.
  function refreshSnapshots() {
    const session = sessionStore.getState();
    for (const company of listAccessibleCompanies(session)) {
      runInBackground(clockService.refreshSnapshot({ userId: session.user.id, companyId: company.id }));
    }
  }

  function synchronizeWithServer() {
    queueProcessor.retryPendingItems();
    runInBackground(sessionRevoker.sendRevocations());
    runInBackground(sessionService.refreshMemberships());
    refreshSnapshots();
    queryClient.invalidateQueries();
  }

  function handleSessionChange(session, previousSession) {
    const hasUserChanged = session.user?.id !== previousSession.user?.id;
    if (hasUserChanged || session.activeCompanyId !== previousSession.activeCompanyId) {
      queryClient.clear();
    }
    if (hasUserChanged) {
      queueProcessor.retryPendingItems();
      refreshSnapshots();
    }
    if (hasUserChanged && previousSession.user) {
      runInBackground(photoService.clearImageCache());
    }
  }

  const stopFunctions = [
    queueProcessor.startProcessing(),
    sessionStore.subscribe(handleSessionChange),
    networkMonitor.subscribe((isConnected) => isConnected && synchronizeWithServer()),
    appStateMonitor.subscribe((appState) => appState === 'active' && synchronizeWithServer()),
  ];
  synchronizeWithServer();
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
