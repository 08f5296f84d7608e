import { compareByStart } from './shift-rules.js';
import { getElapsedMs, getZonedDate, HOUR_MS, isBefore } from './time.js';

const NOTIFICATION_WINDOW_MS = 48 * HOUR_MS;

/**
 * `changedShifts` holds the old and new versions from one write. Returns one `{ userId, date }` for each member
 * with a version that starts within 48 hours or is running. `date` is that of the earliest such version.
 */
export function listShiftNotifications(changedShifts, now, timeZone) {
  const imminentShifts = changedShifts
    .filter(
      ({ startsAt, endsAt }) =>
        isBefore(now, endsAt) && getElapsedMs(now, startsAt) <= NOTIFICATION_WINDOW_MS,
    )
    .sort(compareByStart);
  const notificationsByUserId = new Map();
  for (const { userId, startsAt } of imminentShifts) {
    if (!notificationsByUserId.has(userId)) {
      notificationsByUserId.set(userId, { userId, date: getZonedDate(startsAt, timeZone) });
    }
  }
  return [...notificationsByUserId.values()];
}
