import { randomUUID } from 'node:crypto';
import { toInstant } from '@dutytap/domain/time';

export const WORK_DATE = '2026-01-05';
export const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
export const EDIT_REASON = 'Forgot to clock out';

export function getBerlinInstant(time, date = WORK_DATE) {
  return toInstant(date, time, 'Europe/Berlin');
}

export function buildTimes(startTime, endTime, date) {
  return { clockInAt: getBerlinInstant(startTime, date), clockOutAt: getBerlinInstant(endTime, date) };
}

export function buildBreak(startTime, endTime) {
  return { startAt: getBerlinInstant(startTime), endAt: endTime ? getBerlinInstant(endTime) : null };
}

export function postEntry(manager, { userId }, fields) {
  return manager.post('/team/time-entries', {
    clientId: randomUUID(),
    userId,
    editReason: EDIT_REASON,
    ...fields,
  });
}

export function patchEntry(manager, { id, version }, changes) {
  return manager.patch(`/time-entries/${id}`, {
    clientId: randomUUID(),
    version,
    editReason: EDIT_REASON,
    ...changes,
  });
}
