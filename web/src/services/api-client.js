import { ApiError } from '@dutytap/domain/api-error';
import { useSessionStore } from '../stores/session-store';
import { sendRequest } from './http-client';
import { refreshSession } from './session-service';

function sendWithAccessToken({ userId, companyId }, config) {
  const { user, accessToken } = useSessionStore.getState();
  // After a sign-in in another tab, a refresh returns that user's session.
  if (user?.id !== userId) {
    throw new ApiError({ code: 'unauthorized', message: `User ${userId} is not signed in` });
  }
  return sendRequest({
    ...config,
    headers: { Authorization: `Bearer ${accessToken}`, 'X-Company-Id': companyId },
  });
}

async function sendWithTokenRefresh(scope, config) {
  try {
    return await sendWithAccessToken(scope, config);
  } catch (error) {
    if (error.status !== 401) {
      throw error;
    }
    await refreshSession();
    return sendWithAccessToken(scope, config);
  }
}

/** Returns HTTP methods bound to `scope`, `{ userId, companyId? }`. Each resolves with the response body. */
export function createScopedApi(scope) {
  return {
    get: (url, params, config) => sendWithTokenRefresh(scope, { ...config, method: 'GET', url, params }),
    post: (url, data, config) => sendWithTokenRefresh(scope, { ...config, method: 'POST', url, data }),
    patch: (url, data) => sendWithTokenRefresh(scope, { method: 'PATCH', url, data }),
    delete: (url) => sendWithTokenRefresh(scope, { method: 'DELETE', url }),
  };
}
