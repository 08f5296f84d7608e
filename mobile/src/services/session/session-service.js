import { INITIAL_LOCK, SIGNED_OUT_SESSION } from '../../stores/session-store';
import { createMembershipRefresher, mergeCompanies } from './memberships';

const EXPIRED_USER_KEY = 'expired-user';

export function createSessionService(dependencies) {
  const { sessionStore, sessionRepository, keyValueStorage, syncStorage, httpClient } = dependencies;
  const { biometricAuthenticator, tokenManager, sessionRevoker, runInBackground } = dependencies;
  const { refreshMemberships } = createMembershipRefresher(dependencies);

  /** Starts from the stored session without the network. */
  async function restoreSession() {
    const userId = await tokenManager.loadTokens();
    const storedSession = userId && (await sessionRepository.loadSession(userId));
    if (!storedSession) {
      // The iOS keychain outlives an uninstall, while the database does not.
      await tokenManager.clearTokens();
      sessionStore.setState({ expiredUser: await keyValueStorage.getValue(EXPIRED_USER_KEY) });
      return;
    }
    await syncStorage.selectUser(userId);
    sessionStore.setState({ ...storedSession, lock: storedSession.biometricEnabled ? INITIAL_LOCK : null });
  }

  /** Returns to Sign-in. The user's queue stays in the database until they sign in again. */
  async function clearSession(expiredUser = null) {
    sessionStore.setState({ ...SIGNED_OUT_SESSION, expiredUser });
    await tokenManager.clearTokens();
    await syncStorage.selectUser(null);
  }

  /** Ends a session whose refresh token the server rejected. */
  async function expireSession() {
    const { email, locale } = sessionStore.getState().user;
    await clearSession({ email, locale });
    await keyValueStorage.setValue(EXPIRED_USER_KEY, { email, locale });
  }

  async function signOut() {
    const { refreshToken } = tokenManager.getTokens(sessionStore.getState().user.id);
    await sessionRevoker.enqueueRevocation(refreshToken);
    await clearSession();
    runInBackground(sessionRevoker.sendRevocations());
  }

  async function startSession(login, companies) {
    const { user } = login;
    const storedSession = { ...SIGNED_OUT_SESSION, ...(await sessionRepository.loadSession(user.id)) };
    const { pendingLocale, biometricEnabled } = storedSession;
    const isBiometricOfferOpen = biometricEnabled === null && (await biometricAuthenticator.isEnrolled());
    await keyValueStorage.setValue(EXPIRED_USER_KEY, null);
    await tokenManager.saveTokens(login);
    await syncStorage.selectUser(user.id);
    await sessionRepository.updateSession({
      user: { ...user, locale: pendingLocale ?? user.locale },
      companies: mergeCompanies(storedSession.companies, companies),
      activeCompanyId: companies.length === 1 ? companies[0].id : null,
      pendingLocale,
      biometricEnabled,
      isBiometricOfferOpen,
      lock: null,
      expiredUser: null,
    });
  }

  /** Replaces a locked session, but only after the server has accepted `credentials`. */
  async function signIn(credentials) {
    const login = await httpClient.sendRequest({ method: 'POST', url: '/auth/login', data: credentials });
    const headers = { Authorization: `Bearer ${login.accessToken}` };
    const { items: companies } = await httpClient.sendRequest({ url: '/me/companies', headers });
    const replacedRefreshToken = tokenManager.getRefreshToken();
    await startSession(login, companies);
    if (replacedRefreshToken) {
      await sessionRevoker.enqueueRevocation(replacedRefreshToken);
      runInBackground(sessionRevoker.sendRevocations());
    }
  }

  function selectCompany(companyId) {
    return sessionRepository.updateSession({ activeCompanyId: companyId });
  }

  return { restoreSession, signIn, refreshMemberships, selectCompany, expireSession, signOut };
}
