import { replaceEqualDeep } from '@tanstack/react-query';

function getSessionKey(userId) {
  return `session.${userId}`;
}

/** Persists the session per user. A record outlives sign-out, so the user's next sign-in keeps its settings. */
export function createSessionRepository({ sessionStore, keyValueStorage }) {
  /** Returns null for a user who has never signed in on this device. */
  function loadSession(userId) {
    return keyValueStorage.getValue(getSessionKey(userId));
  }

  /** Applies `changes` to the signed-in user's session synchronously, then persists it. */
  async function updateSession(changes) {
    sessionStore.setState((session) => replaceEqualDeep(session, { ...session, ...changes }));
    const { user, companies, activeCompanyId, pendingLocale, biometricEnabled } = sessionStore.getState();
    const storedSession = { user, companies, activeCompanyId, pendingLocale, biometricEnabled };
    await keyValueStorage.setValue(getSessionKey(user.id), storedSession);
  }

  return { loadSession, updateSession };
}
