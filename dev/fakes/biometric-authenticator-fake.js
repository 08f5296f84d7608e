import { createStore } from 'zustand';

export const PROMPT_RESULTS = ['success', 'failed', 'cancelled', 'unavailable'];

const DEFAULT_STATE = { isEnrolled: false, promptResult: 'success' };

/** Starts without enrolled biometrics. Its state survives a restart, because the lock appears at launch. */
export function createBiometricAuthenticatorFake(persistentValues) {
  const store = createStore(() =>
    persistentValues.biometrics ? JSON.parse(persistentValues.biometrics) : DEFAULT_STATE,
  );
  store.subscribe((state) => {
    persistentValues.biometrics = JSON.stringify(state);
  });

  async function authenticateUser() {
    const { isEnrolled, promptResult } = store.getState();
    return isEnrolled ? promptResult : 'unavailable';
  }

  return {
    store,
    authenticateUser,
    isEnrolled: async () => store.getState().isEnrolled,
    setEnrolled: (isEnrolled) => store.setState({ isEnrolled }),
    /** Sets the result of every following prompt to one of PROMPT_RESULTS. */
    setPromptResult: (promptResult) => store.setState({ promptResult }),
  };
}
