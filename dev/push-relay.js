const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Passes the dev server's pushes for one device to its push fake, in place of APNs or FCM. `sendRequest` is
 * an axios adapter without fault injection, so that polling consumes no injected fault.
 */
export async function relayPushes({ apiConfig, networkMonitor, pushService }, sendRequest) {
  if (!networkMonitor.store.getState().isConnected) {
    return;
  }
  const url = `${apiConfig.baseUrl}/dev/devices/${pushService.store.getState().token}/take-pushes`;
  const response = await sendRequest({ method: 'POST', url, timeout: REQUEST_TIMEOUT_MS });
  JSON.parse(response.data).forEach(pushService.receivePush);
}
