import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@dutytap/domain/time';

export function getInstantMinutesAgo(minuteCount) {
  return addMilliseconds(new Date(), -minuteCount * MINUTE_MS);
}

/** Returns a request body for POST /time-entries from a device whose clock is correct. */
export function buildClockAction(action, overrides = {}) {
  const now = new Date().toISOString();
  return { clientId: randomUUID(), action, occurredAt: now, sentAt: now, ...overrides };
}

export function postClockAction(member, action, overrides) {
  return member.post('/time-entries', buildClockAction(action, overrides));
}
