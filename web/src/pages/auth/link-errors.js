/** Returns true when the API rejected the token of an invitation or password reset URL. */
export function isInvalidLinkError(error) {
  // The forms validate every other field, so validation_failed means a missing or malformed token.
  return error?.code === 'not_found' || error?.code === 'validation_failed';
}
