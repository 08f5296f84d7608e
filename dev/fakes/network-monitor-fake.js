import { createStore } from 'zustand';

/** Stays offline across a restart, as airplane mode does. */
export function createNetworkMonitorFake(persistentValues) {
  const store = createStore(() => ({ isConnected: persistentValues.isConnected !== 'false' }));

  function setConnected(isConnected) {
    persistentValues.isConnected = String(isConnected);
    store.setState({ isConnected });
  }

  return {
    store,
    subscribe: (listener) => store.subscribe(({ isConnected }) => listener(isConnected)),
    setConnected,
  };
}
