export function createBiometricAuthenticatorFake() {
  return {};
}
