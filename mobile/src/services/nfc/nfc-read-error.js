export const NFC_READ_ERROR_CODES = [
  'cancelled',
  'timeout',
  'tag_lost',
  'unsupported_tag',
  'reader_busy',
  'nfc_disabled',
  'permission_denied',
  'nfc_unsupported',
];

/** An expected failure of a read. `code` is one of NFC_READ_ERROR_CODES. */
export class NfcReadError extends Error {
  constructor(code) {
    super(`NFC read failed with code ${code}`);
    this.name = 'NfcReadError';
    this.code = code;
  }
}
