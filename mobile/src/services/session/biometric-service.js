export const MAX_FAILED_PROMPT_COUNT = 3;

/** Returns the lock after a prompt's `result`, or null when the app is unlocked. */
function applyPromptResult(lock, result) {
  if (result === 'success') {
    return null;
  }
  if (result !== 'failed') {
    return { ...lock, fallbackReason: result };
  }
  const failedPromptCount = lock.failedPromptCount + 1;
  const fallbackReason = failedPromptCount >= MAX_FAILED_PROMPT_COUNT ? 'too_many_failures' : null;
  return { failedPromptCount, fallbackReason };
}

/** The lock only hides the screens. The session stays intact, so queued items upload while it is locked. */
export function createBiometricService({ biometricAuthenticator, sessionStore, sessionRepository }) {
  function updateLock(transformLock) {
    // The lock is null when the session expired while a prompt was open.
    sessionStore.setState(({ lock }) => ({ lock: lock && transformLock(lock) }));
  }

  async function unlockSession(promptTexts) {
    const result = await biometricAuthenticator.authenticateUser(promptTexts);
    updateLock((lock) => applyPromptResult(lock, result));
  }

  function openPasswordFallback() {
    updateLock((lock) => ({ ...lock, fallbackReason: 'cancelled' }));
  }

  function closePasswordFallback() {
    updateLock((lock) => ({ ...lock, fallbackReason: null }));
  }

  /** Requires one successful prompt, which proves that the user can pass the lock. Returns its result. */
  async function enableUnlock(promptTexts) {
    const userId = sessionStore.getState().user.id;
    const result = await biometricAuthenticator.authenticateUser(promptTexts);
    if (result === 'success' && sessionStore.getState().user?.id === userId) {
      await sessionRepository.updateSession({ biometricEnabled: true, isBiometricOfferOpen: false });
    }
    return result;
  }

  function disableUnlock() {
    return sessionRepository.updateSession({ biometricEnabled: false, isBiometricOfferOpen: false });
  }

  return { unlockSession, openPasswordFallback, closePasswordFallback, enableUnlock, disableUnlock };
}
