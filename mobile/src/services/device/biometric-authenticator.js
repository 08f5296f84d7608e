export function createBiometricAuthenticator() {
  return {};
}
