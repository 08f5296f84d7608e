import { replaceEqualDeep } from '@tanstack/react-query';
import { SIGNED_OUT_SESSION } from '../../stores/session-store';

function getSessionKey(userId) {
  return `session.${userId}`;
}

function mergeCompanies(knownCompanies, accessibleCompanies) {
  const formerCompanies = knownCompanies.filter(
    (known) => !accessibleCompanies.some(({ id }) => id === known.id),
  );
  return [
    ...accessibleCompanies.map((company) => ({ ...company, hasAccess: true })),
    ...formerCompanies.map((company) => ({ ...company, hasAccess: false })),
  ];
}

export function createSessionService(dependencies) {
  const { sessionStore, keyValueStorage, syncStorage, httpClient, apiClient } = dependencies;
  const { tokenManager, sessionRevoker, runInBackground } = dependencies;

  async function updateSession(changes) {
    sessionStore.setState((session) => replaceEqualDeep(session, { ...session, ...changes }));
    const { user, companies, activeCompanyId } = sessionStore.getState();
    await keyValueStorage.setValue(getSessionKey(user.id), { user, companies, activeCompanyId });
  }

  /** Starts from the stored session without the network. */
  async function restoreSession() {
    const userId = await tokenManager.loadTokens();
    const storedSession = userId && (await keyValueStorage.getValue(getSessionKey(userId)));
    if (!storedSession) {
      // The iOS keychain outlives an uninstall, while the database does not.
      await tokenManager.clearTokens();
      return;
    }
    await syncStorage.selectUser(userId);
    sessionStore.setState(storedSession);
  }

  async function signIn(credentials) {
    const login = await httpClient.sendRequest({ method: 'POST', url: '/auth/login', data: credentials });
    const { user, accessToken } = login;
    const headers = { Authorization: `Bearer ${accessToken}` };
    const { items: companies } = await httpClient.sendRequest({ url: '/me/companies', headers });
    const storedSession = await keyValueStorage.getValue(getSessionKey(user.id));
    await tokenManager.saveTokens(login);
    await syncStorage.selectUser(user.id);
    await updateSession({
      user,
      companies: mergeCompanies(storedSession?.companies ?? [], companies),
      activeCompanyId: companies.length === 1 ? companies[0].id : null,
    });
  }

  async function refreshMemberships() {
    const userId = sessionStore.getState().user?.id;
    if (!userId) {
      return;
    }
    const { items } = await apiClient.createScopedApi({ userId }).get('/me/companies');
    const { user, companies } = sessionStore.getState();
    if (user?.id === userId) {
      await updateSession({ companies: mergeCompanies(companies, items) });
    }
  }

  function selectCompany(companyId) {
    return updateSession({ activeCompanyId: companyId });
  }

  /** Returns to Sign-in. The user's queue stays in the database until they sign in again. */
  async function clearSession() {
    sessionStore.setState(SIGNED_OUT_SESSION);
    await tokenManager.clearTokens();
    await syncStorage.selectUser(null);
  }

  async function signOut() {
    const { refreshToken } = tokenManager.getTokens(sessionStore.getState().user.id);
    await sessionRevoker.enqueueRevocation(refreshToken);
    await clearSession();
    runInBackground(sessionRevoker.sendRevocations());
  }

  return { restoreSession, signIn, refreshMemberships, selectCompany, clearSession, signOut };
}
