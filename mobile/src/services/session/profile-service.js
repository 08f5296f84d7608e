import { Mutex } from 'async-mutex';

/** Synchronizes the session's `user` with the server. A locale that is pending on this device wins. */
export function createProfileService(dependencies) {
  const { sessionStore, sessionRepository, apiClient, appStateMonitor, networkMonitor, runInBackground } =
    dependencies;
  // Serializes the requests, so the server stores the last of several quick choices.
  const requestMutex = new Mutex();

  async function synchronizeProfile() {
    const { user, pendingLocale } = sessionStore.getState();
    if (!user) {
      return;
    }
    const api = apiClient.createScopedApi({ userId: user.id });
    const serverUser = await (pendingLocale ? api.patch('/me', { locale: pendingLocale }) : api.get('/me'));

    const session = sessionStore.getState();
    if (session.user?.id === user.id && session.pendingLocale === pendingLocale) {
      await sessionRepository.updateSession({ user: serverUser, pendingLocale: null });
    }
  }

  function scheduleSync() {
    runInBackground(requestMutex.runExclusive(synchronizeProfile));
  }

  function selectLocale(locale) {
    const { user } = sessionStore.getState();
    return sessionRepository.updateSession({ user: { ...user, locale }, pendingLocale: locale });
  }

  function handleSessionChange({ pendingLocale }, previousSession) {
    if (pendingLocale && pendingLocale !== previousSession.pendingLocale) {
      scheduleSync();
    }
  }

  /** Synchronizes now, on a new pending locale, on reconnection and on foregrounding. Returns its stop function. */
  function startProfileSync() {
    const unsubscribeFunctions = [
      sessionStore.subscribe(handleSessionChange),
      networkMonitor.subscribe((isConnected) => isConnected && scheduleSync()),
      appStateMonitor.subscribe((appState) => appState === 'active' && scheduleSync()),
    ];
    scheduleSync();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { selectLocale, startProfileSync };
}
