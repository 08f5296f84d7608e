import { addNetworkStateListener } from 'expo-network';
import { shallow } from 'zustand/shallow';

export const networkMonitor = {
  /** Calls `listener(isConnected)` on each change. A connection does not imply that the API is reachable. */
  subscribe(listener) {
    let previousState = null;
    const subscription = addNetworkStateListener((networkState) => {
      // Android repeats the state whenever the signal strength or the bandwidth estimate changes.
      if (shallow(networkState, previousState)) {
        return;
      }
      previousState = networkState;
      listener(Boolean(networkState.isConnected));
    });
    return () => subscription.remove();
  },
};
