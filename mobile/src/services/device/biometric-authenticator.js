import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

// Every other error, such as lockout or not_enrolled, gives 'unavailable'.
const RESULT_BY_ERROR = {
  authentication_failed: 'failed',
  timeout: 'failed',
  unable_to_process: 'failed',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
};

/** Neither method rejects, because a sensor error must leave the password sign-in usable. */
export function createBiometricAuthenticator() {
  /** Shows one system prompt. Resolves with 'success', 'failed', 'cancelled' or 'unavailable'. */
  async function authenticateUser({ promptMessage, cancelLabel }) {
    try {
      const { success, error } = await authenticateAsync({
        promptMessage,
        cancelLabel,
        // Colleagues who share a phone know its PIN.
        disableDeviceFallback: true,
        // An empty label hides the iOS fallback button.
        fallbackLabel: '',
        // Android otherwise asks for a tap after it has recognized a face.
        requireConfirmation: false,
      });
      return success ? 'success' : (RESULT_BY_ERROR[error] ?? 'unavailable');
    } catch {
      return 'unavailable';
    }
  }

  return { authenticateUser, isEnrolled: () => isEnrolledAsync().catch(() => false) };
}
