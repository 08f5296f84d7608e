import { addNetworkStateListener } from 'expo-network';

export const networkMonitor = {
  /** Calls `listener(isConnected)` on each change. A connection does not imply that the API is reachable. */
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(Boolean(isConnected)));
    return () => subscription.remove();
  },
};
