import { AppState } from 'react-native';

export const appStateMonitor = {
  /** Calls `listener` with 'active', 'background' or, under an iOS system sheet, 'inactive'. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
