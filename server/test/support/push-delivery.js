import { randomUUID } from 'node:crypto';
import { enqueuePush } from '../../src/push/enqueue-push.js';
import { waitUntil } from './wait-until.js';

export const ASSIGNMENT_EVENT = {
  type: 'defectAssigned',
  defectId: randomUUID(),
  defectTitle: 'Leaking tap',
};

/** Registers a new token in the session of `member` and returns it. */
export async function registerDevice(member, overrides) {
  const registration = { token: randomUUID(), platform: 'ios', locale: 'en', ...overrides };
  await member.post('/device-tokens', registration).expect(201);
  return registration.token;
}

/** Enqueues a push that another member of the recipient's company has caused. */
export function enqueuePushTo(database, recipient, event = ASSIGNMENT_EVENT) {
  const actor = { userId: randomUUID(), companyId: recipient.companyId };
  return enqueuePush(database, actor, recipient.userId, event);
}

async function countJobs(pool) {
  const { rowCount } = await pool.query('SELECT FROM graphile_worker.jobs');
  return rowCount;
}

/** Waits until every job has succeeded or is waiting for a retry. */
export function waitUntilJobsAttempted(pool) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      'SELECT FROM graphile_worker.jobs WHERE run_at <= now() OR attempts = 0 OR locked_at IS NOT NULL',
    );
    return rowCount === 0;
  });
}

export function waitUntilQueueEmpty(pool) {
  return waitUntil(async () => (await countJobs(pool)) === 0);
}
