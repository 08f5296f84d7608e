/** The second tap of a double tap must not activate the button that has replaced the first one. */
export const TAP_LOCK_MS = 700;
