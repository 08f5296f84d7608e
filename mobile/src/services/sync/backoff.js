const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 60_000;

/** The jitter keeps a team's phones from retrying at the same instant after a server outage. */
export function getBackoffDelayMs(failureCount) {
  const ceilingMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
