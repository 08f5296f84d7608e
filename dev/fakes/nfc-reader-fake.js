export function createNfcReaderFake() {
  return {};
}
