import { createStore } from 'zustand';
import { appearance } from '../../mobile/src/services/device/appearance';

/** Keeps the override in memory, because a browser's color scheme is read-only. */
export function createAppearanceFake() {
  const store = createStore(() => ({ colorScheme: null }));

  function subscribe(listener) {
    const unsubscribeFunctions = [store.subscribe(listener), appearance.subscribe(listener)];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    getColorScheme: () => store.getState().colorScheme ?? appearance.getColorScheme(),
    overrideColorScheme: (colorScheme) => store.setState({ colorScheme }),
    subscribe,
  };
}
