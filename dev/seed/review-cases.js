import { addDays, getWeekRange, listDates } from '@dutytap/domain/calendar';
import { getZonedDate, toInstant } from '@dutytap/domain/time';
import { listEntries } from '../../server/src/time-entries/queries.js';
import { editEntry } from '../../server/src/time-entries/service.js';
import { insertRejectedEntry } from '../fixtures/clock-conflicts.js';
import { insertTimeEntry } from '../fixtures/time-tracking.js';
import { TEST_LOGINS } from '../test-logins.js';

/** Returns the entry before the member's newest one, whose shift is over at any time of day. */
async function findPreviousEntry(database, { companyId, userId }) {
  const [, entry] = await listEntries(database, companyId, { userId, rowLimit: 2 });
  return entry;
}

async function seedEditedEntry(database, member, manager) {
  const { id, version, shift } = await findPreviousEntry(database, member);
  await database.query(
    `UPDATE time_entries
     SET clock_out_at = clock_out_at + interval '164 minutes', worked_minutes = worked_minutes + 164
     WHERE id = $1`,
    [id],
  );
  await editEntry(database, manager, id, {
    version,
    clockOutAt: shift.endsAt,
    editReason: 'Forgot to clock out',
    resolvedConflictIds: [],
  });
}

async function seedFlaggedEntry(database, member, flag) {
  const { id } = await findPreviousEntry(database, member);
  await database.query('UPDATE time_entries SET flags = $2, needs_review = true WHERE id = $1', [id, [flag]]);
}

/** Adds an edited entry, two flagged ones, an unscheduled one and a clock conflict to the work history. */
export async function seedReviewCases(database, { company, members }, now) {
  const findMember = ({ email }) => members.find((member) => member.email === email);
  const staff = findMember(TEST_LOGINS.staff);
  const manager = findMember(TEST_LOGINS.manager);
  const colleague = findMember(TEST_LOGINS.multiCompany);
  const lastWeek = getWeekRange(addDays(getZonedDate(now, company.timezone), -7));
  // Wednesday is a day off for both members.
  const [, , wednesday] = listDates(lastWeek);
  const dayOffTimes = {
    clockInAt: toInstant(wednesday, '17:00', company.timezone),
    clockOutAt: toInstant(wednesday, '20:15', company.timezone),
  };

  await seedEditedEntry(database, staff, manager);
  await seedFlaggedEntry(database, manager, 'clock_skew');
  await seedFlaggedEntry(database, colleague, 'self_reported_end');
  await insertTimeEntry(database, staff, { ...dayOffTimes, flags: ['recorded_offline'] });
  await insertRejectedEntry(database, colleague, dayOffTimes);
}
