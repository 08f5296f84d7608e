/** Returns `tagUid` as uppercase hexadecimal without spaces, colons or hyphens. */
export function normalizeTagUid(tagUid) {
  return tagUid.replace(/[\s:-]/g, '').toUpperCase();
}
