export function createNfcReader() {
  return {};
}
