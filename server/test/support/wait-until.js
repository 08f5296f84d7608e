import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 60_000;

/** Calls the async `checkCondition` until it returns true. */
export async function waitUntil(checkCondition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) {
      throw new Error(`Condition is still false after ${TIMEOUT_MS} ms: ${checkCondition}`);
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}
