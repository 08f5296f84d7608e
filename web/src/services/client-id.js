/** Returns a random ID in UUID format. Unlike crypto.randomUUID, this also works over plain HTTP. */
export function createClientId() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  const hexDigits = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hexDigits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
