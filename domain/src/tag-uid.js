// 4-byte UIDs that change on every read start with 08 (ISO 14443-3) or, on MIFARE DESFire EV1, with 80.
const RANDOM_UID_PATTERN = /^(08|80)[0-9A-F]{6}$/;

function splitIntoBytes(tagUid) {
  return tagUid.match(/../g) ?? [];
}

/** Returns `tagUid` as uppercase hexadecimal without spaces, colons or hyphens. */
export function normalizeTagUid(tagUid) {
  return tagUid.replace(/[\s:-]/g, '').toUpperCase();
}

/** Formats a normalized `tagUid` as, for example, '04:A2:3B:1C:5D:6E:80'. */
export function formatTagUid(tagUid) {
  return splitIntoBytes(tagUid).join(':');
}

export function reverseTagUidBytes(tagUid) {
  return splitIntoBytes(tagUid).reverse().join('');
}

/** Returns true when the normalized `tagUid` is generated per read, and so cannot identify a tag. */
export function isRandomTagUid(tagUid) {
  return RANDOM_UID_PATTERN.test(tagUid);
}
