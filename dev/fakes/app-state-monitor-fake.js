import { createStore } from 'zustand';

export function createAppStateMonitorFake() {
  const store = createStore(() => ({ appState: 'active' }));
  const setAppState = (appState) => store.setState({ appState });

  function simulateForegrounding() {
    setAppState('background');
    setAppState('active');
  }

  return {
    subscribe: (listener) => store.subscribe(({ appState }) => listener(appState)),
    setAppState,
    simulateForegrounding,
  };
}
