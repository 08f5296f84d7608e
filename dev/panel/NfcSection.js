export function NfcSection() {
  return null;
}
