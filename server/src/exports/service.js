import { countDaysBetween } from '@dutytap/domain/calendar';
import { sumHours } from '../hours/queries.js';
import { listExportEntries, listMembersWithEntries } from './queries.js';

// Bounds both the memory of one download and the time for which it blocks the event loop.
const MEMBER_DAYS_PER_BATCH = 500;
const ZERO_TOTALS = { entryCount: 0, breakDurationMinutes: 0, workedMinutes: 0 };

/** Returns each member who has an entry in `range`, with the totals of GET /team/hours. */
export async function listMemberTotals(database, companyId, range) {
  const report = await sumHours(database, companyId, range);
  const members = await listMembersWithEntries(database, companyId, range);
  const totalsByUserId = new Map(report.members.map((totals) => [totals.userId, totals]));
  return members.map((member) => ({
    ...member,
    ...range,
    ...(totalsByUserId.get(member.userId) ?? ZERO_TOTALS),
  }));
}

/**
 * Yields the entries of `members` in `range`, as one array per batch of members. Unlike a cursor, this
 * holds no connection while the client reads. A member is never split across batches, so a concurrent edit
 * cannot make an entry appear twice or be skipped.
 */
export async function* generateEntryBatches(database, companyId, members, range) {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const batchSize = Math.ceil(MEMBER_DAYS_PER_BATCH / dayCount);
  for (let startIndex = 0; startIndex < members.length; startIndex += batchSize) {
    const userIds = members.slice(startIndex, startIndex + batchSize).map((member) => member.userId);
    yield await listExportEntries(database, companyId, { ...range, userIds });
  }
}
