import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateMembership } from '../../../dev/fixtures/accounts.js';
import { insertLocation, insertShift, insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { buildBreak, buildTimes, getBerlinInstant, JANUARY, WORK_DATE } from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

test('08:00 to 16:30 with a 30-minute break is 480 minutes for the range, the member and the day', async () => {
  const { staff } = await createTeam();
  await insertTimeEntry(pool, staff, {
    ...buildTimes('08:00', '16:30'),
    breaks: [buildBreak('12:00', '12:30')],
  });

  const { body } = await staff.get('/hours', JANUARY);

  const totals = { workedMinutes: 480, breakDurationMinutes: 30, entryCount: 1 };
  assert.deepEqual(body, {
    ...totals,
    members: [{ userId: staff.userId, displayName: 'Anna Neumann', ...totals }],
    days: [{ date: WORK_DATE, ...totals }],
  });
});

test('22:00 to 06:00 starting 27 March is 420 minutes on that day', async () => {
  const { staff } = await createTeam();
  await insertTimeEntry(pool, staff, {
    clockInAt: getBerlinInstant('22:00', '2027-03-27'),
    clockOutAt: getBerlinInstant('06:00', '2027-03-28'),
  });

  const { body } = await staff.get('/hours', { from: '2027-03-27', to: '2027-03-27' });

  assert.equal(body.workedMinutes, 420);
});

test('open and voided entries are listed but not counted', async () => {
  const { staff } = await createTeam();
  await insertTimeEntry(pool, staff, { ...buildTimes('08:00', '12:00'), isVoided: true });
  await insertTimeEntry(pool, staff, { clockInAt: getBerlinInstant('13:00') });

  const [report, list] = await Promise.all([
    staff.get('/hours', JANUARY),
    staff.get('/time-entries', JANUARY),
  ]);

  assert.deepEqual([report.body.workedMinutes, list.body.items.length], [0, 2]);
});

test('a deactivated member stays in the team report', async () => {
  const { staff, manager } = await createTeam();
  await insertTimeEntry(pool, staff, buildTimes('08:00', '12:00'));
  await updateMembership(pool, staff, { active: false });

  const { body } = await manager.get('/team/hours', JANUARY);

  assert.equal(body.members[0].userId, staff.userId);
});

test('groupBy=shift sums the entries of a shift, and those without a shift separately', async () => {
  const { company, staff } = await createTeam();
  const shift = await insertShift(pool, staff, await insertLocation(pool, company), {
    startsAt: getBerlinInstant('08:00'),
    endsAt: getBerlinInstant('16:00'),
  });
  await insertTimeEntry(pool, staff, { ...buildTimes('08:00', '10:00'), shiftId: shift.id });
  await insertTimeEntry(pool, staff, { ...buildTimes('11:00', '16:00'), shiftId: shift.id });
  await insertTimeEntry(pool, staff, buildTimes('20:00', '21:00'));

  const { body } = await staff.get('/hours', { ...JANUARY, groupBy: 'shift' });

  assert.deepEqual(
    body.items.map(({ shiftId, workedMinutes }) => ({ shiftId, workedMinutes })),
    [
      { shiftId: null, workedMinutes: 60 },
      { shiftId: shift.id, workedMinutes: 420 },
    ],
  );
});
