import { COOKIE_SESSION_HEADER } from '@dutytap/domain/web-platform';
import { useFormStore } from '../stores/form-store';
import { useSessionStore } from '../stores/session-store';
import { sendRequest } from './http-client';
import { queryClient } from './query-client';

const COOKIE_LOCK_NAME = 'dutytap-refresh-cookie';

/**
 * All tabs share the refresh cookie. Without the lock, a delayed response could overwrite it with a
 * superseded token, whose use revokes the session. Web Locks exist only on HTTPS and localhost.
 */
function postWithCookie(url, data) {
  const postRequest = () =>
    sendRequest({ method: 'POST', url, data, headers: { [COOKIE_SESSION_HEADER]: '1' } });
  return navigator.locks ? navigator.locks.request(COOKIE_LOCK_NAME, postRequest) : postRequest();
}

function setSession({ user, accessToken }) {
  const previousUser = useSessionStore.getState().user;
  useSessionStore.setState({ isRestored: true, user, accessToken });
  if (previousUser && previousUser.id !== user?.id) {
    queryClient.removeQueries({ queryKey: [previousUser.id] });
  }
}

function clearSession() {
  setSession({ user: null, accessToken: null });
}

/** With unsaved input the user is kept, so that the form stays mounted behind Sign-in. */
function expireSession() {
  if (useFormStore.getState().hasUnsavedInput) {
    useSessionStore.setState({ accessToken: null });
  } else {
    clearSession();
  }
}

export async function signIn(credentials) {
  const session = await postWithCookie('/auth/login', credentials);
  setSession(session);
  // Refetches the queries that failed while the session was expired.
  await queryClient.invalidateQueries({ queryKey: [session.user.id] });
}

export async function signInWithInvitation(acceptance) {
  setSession(await postWithCookie('/auth/accept-invitation', acceptance));
}

/** Loads the session of the refresh cookie. A rejected cookie ends the session; other failures are thrown. */
export async function refreshSession() {
  try {
    setSession(await postWithCookie('/auth/refresh'));
  } catch (error) {
    if (error.status !== 401) {
      throw error;
    }
    expireSession();
  }
}

export async function signOut() {
  await postWithCookie('/auth/logout');
  clearSession();
}
