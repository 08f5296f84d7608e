export function NfcTagsRow() {
  return null;
}
