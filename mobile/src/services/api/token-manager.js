import { ApiError } from '@dutytap/domain/api-error';

const TOKENS_KEY = 'session-tokens';

/** Keeps the session's tokens in secure storage and renews them, with one refresh in flight at a time. */
export function createTokenManager({ httpClient, secureStorage, onRefreshed, onRefreshRejected }) {
  let tokens = null;
  let refreshPromise = null;

  /** Returns the ID of the user whose tokens are stored, or null. */
  async function loadTokens() {
    tokens = JSON.parse(await secureStorage.getItem(TOKENS_KEY));
    return tokens?.userId ?? null;
  }

  async function saveTokens({ user, accessToken, refreshToken }) {
    tokens = { userId: user.id, accessToken, refreshToken };
    await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  async function clearTokens() {
    tokens = null;
    await secureStorage.deleteItem(TOKENS_KEY);
  }

  /** Throws unless `userId` is signed in, so a request never runs under another user's session. */
  function getTokens(userId) {
    if (tokens?.userId !== userId) {
      throw new ApiError({ code: 'unauthorized', message: `User ${userId} is not signed in` });
    }
    return tokens;
  }

  /** Returns null while nobody is signed in. */
  function getRefreshToken() {
    return tokens?.refreshToken ?? null;
  }

  async function requestNewTokens() {
    const sentTokens = tokens;
    const isSessionUnchanged = () => tokens === sentTokens;
    try {
      const data = { refreshToken: sentTokens.refreshToken };
      const session = await httpClient.sendRequest({ method: 'POST', url: '/auth/refresh', data });
      if (isSessionUnchanged()) {
        await saveTokens(session);
        onRefreshed();
      }
    } catch (error) {
      if (error.status === 401 && isSessionUnchanged()) {
        await onRefreshRejected();
      }
      throw error;
    }
  }

  /** Replaces `rejectedAccessToken`, unless another request has already caused that. */
  async function refreshTokens(userId, rejectedAccessToken) {
    if (getTokens(userId).accessToken !== rejectedAccessToken) {
      return;
    }
    refreshPromise ??= requestNewTokens().finally(() => {
      refreshPromise = null;
    });
    await refreshPromise;
  }

  return { loadTokens, saveTokens, clearTokens, getTokens, getRefreshToken, refreshTokens };
}
