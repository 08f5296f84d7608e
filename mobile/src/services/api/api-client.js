export function createApiClient({ httpClient, tokenManager, onForbidden }) {
  function buildAuthHeaders({ userId, companyId }) {
    const headers = { Authorization: `Bearer ${tokenManager.getTokens(userId).accessToken}` };
    return companyId ? { ...headers, 'X-Company-Id': companyId } : headers;
  }

  function sendAttempt(scope, { data, headers, ...config }) {
    return httpClient.sendRequest({
      ...config,
      data: typeof data === 'function' ? data() : data,
      headers: { ...headers, ...buildAuthHeaders(scope) },
    });
  }

  async function sendWithTokenRefresh(scope, config) {
    const { accessToken } = tokenManager.getTokens(scope.userId);
    try {
      return await sendAttempt(scope, config);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      await tokenManager.refreshTokens(scope.userId, accessToken);
      return sendAttempt(scope, config);
    }
  }

  async function sendRequest(scope, config) {
    try {
      return await sendWithTokenRefresh(scope, config);
    } catch (error) {
      if (error.status === 403 && scope.companyId) {
        onForbidden();
      }
      throw error;
    }
  }

  /**
   * Returns HTTP methods bound to `scope`, `{ userId, companyId? }`. Each resolves with the response body.
   * `data` is the request body, or a function that builds it again for the attempt after a token refresh.
   */
  function createScopedApi(scope) {
    return {
      get: (url, params, config) => sendRequest(scope, { ...config, method: 'GET', url, params }),
      post: (url, data, config) => sendRequest(scope, { ...config, method: 'POST', url, data }),
      patch: (url, data) => sendRequest(scope, { method: 'PATCH', url, data }),
      delete: (url, data) => sendRequest(scope, { method: 'DELETE', url, data }),
      buildAuthHeaders: () => buildAuthHeaders(scope),
    };
  }

  return { createScopedApi };
}
