import { addDays, getWeekRange, toInstantRange } from '@dutytap/domain/calendar';
import { getZonedDate } from '@dutytap/domain/time';
import { listMemberShifts } from '../shifts/queries.js';
import { listMemberEntries } from '../time-entries/queries.js';
import { listSnapshotLocations, listSnapshotTags } from './queries.js';

const SNAPSHOT_DAYS_BEFORE_WEEK = 7;
const SNAPSHOT_DAYS_AFTER_WEEK = 28;

/** Returns everything that the app needs to clock without a connection. */
export async function buildClockSnapshot(pool, actor, now) {
  const week = getWeekRange(getZonedDate(now, actor.timeZone));
  const range = {
    from: addDays(week.from, -SNAPSHOT_DAYS_BEFORE_WEEK),
    to: addDays(week.to, SNAPSHOT_DAYS_AFTER_WEEK),
  };
  const { openEntry, lastScanAt } = actor.clockContext;
  const [recentEntries, shifts, tags, locations] = await Promise.all([
    listMemberEntries(pool, actor, range),
    listMemberShifts(pool, actor, toInstantRange(range, actor.timeZone)),
    listSnapshotTags(pool, actor.companyId),
    listSnapshotLocations(pool, actor.companyId),
  ]);
  return { serverTime: now, openEntry, lastScanAt, recentEntries, shifts, tags, locations };
}
