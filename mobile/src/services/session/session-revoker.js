import { Mutex } from 'async-mutex';

const PENDING_REVOCATIONS_KEY = 'pending-revocations';

/** Ends sessions on the server. After an offline sign-out, the refresh token waits for a connection. */
export function createSessionRevoker({ httpClient, secureStorage }) {
  const storageMutex = new Mutex();

  async function listRefreshTokens() {
    return JSON.parse(await secureStorage.getItem(PENDING_REVOCATIONS_KEY)) ?? [];
  }

  function updateRefreshTokens(transformTokens) {
    return storageMutex.runExclusive(async () => {
      const refreshTokens = transformTokens(await listRefreshTokens());
      await secureStorage.setItem(PENDING_REVOCATIONS_KEY, JSON.stringify(refreshTokens));
    });
  }

  function enqueueRevocation(refreshToken) {
    return updateRefreshTokens((refreshTokens) => [...refreshTokens, refreshToken]);
  }

  async function sendRevocations() {
    for (const refreshToken of await listRefreshTokens()) {
      await httpClient.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
      await updateRefreshTokens((refreshTokens) => refreshTokens.filter((token) => token !== refreshToken));
    }
  }

  return { enqueueRevocation, sendRevocations };
}
