import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertMembership } from '../../../dev/fixtures/accounts.js';
import { insertLocation, insertShift } from '../../../dev/fixtures/time-tracking.js';
import { getInstantMinutesAgo, postClockAction } from '../support/clock-actions.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam, signInMember } = await startTestServer();

test('a day of 08:00 to 16:30 with a 30-minute break stores 480 worked minutes', async () => {
  const { staff } = await createTeam();
  const clockIn = await postClockAction(staff, 'clock_in', { occurredAt: '2026-01-05T08:00:00+01:00' });
  const entryClientId = clockIn.body.clientId;
  await postClockAction(staff, 'start_break', { entryClientId, occurredAt: '2026-01-05T12:00:00+01:00' });
  await postClockAction(staff, 'end_break', { entryClientId, occurredAt: '2026-01-05T12:30:00+01:00' });

  const { body } = await postClockAction(staff, 'clock_out', {
    entryClientId,
    occurredAt: '2026-01-05T16:30:00+01:00',
  });

  assert.equal(body.id, clockIn.body.id);
  assert.equal(body.workedMinutes, 480);
  assert.equal(body.breakDurationMinutes, 30);
});

test('clock_in links the entry to the shift that starts within two hours', async () => {
  const { company, staff } = await createTeam();
  const shift = await insertShift(pool, staff, await insertLocation(pool, company), {
    startsAt: '2026-01-05T08:00:00Z',
    endsAt: '2026-01-05T16:00:00Z',
  });

  const { body } = await postClockAction(staff, 'clock_in', { occurredAt: '2026-01-05T06:00:00Z' });

  assert.equal(body.shiftId, shift.id);
});

test("workDate is the date in the company's time zone", async () => {
  const { staff } = await createTeam({ timezone: 'Europe/Warsaw' });

  const { body } = await postClockAction(staff, 'clock_in', { occurredAt: '2026-02-01T00:30:00+02:00' });

  assert.equal(body.workDate, '2026-01-31');
});

test('a user can have an open entry in each of two companies', async () => {
  const { staff } = await createTeam();
  const { company: otherCompany } = await createTeam();
  const staffInOtherCompany = await signInMember(await insertMembership(pool, otherCompany, staff));
  await postClockAction(staff, 'clock_in');

  const response = await postClockAction(staffInOtherCompany, 'clock_in');

  assert.equal(response.status, 201);
});

test('an online action from a device that is 20 minutes slow keeps its time and gets clock_skew', async () => {
  const { staff } = await createTeam();
  const deviceTime = getInstantMinutesAgo(20);

  const { body } = await postClockAction(staff, 'clock_in', { occurredAt: deviceTime, sentAt: deviceTime });

  assert.equal(body.clockInAt, deviceTime);
  assert.deepEqual(body.flags, ['clock_skew']);
  assert.equal(body.needsReview, true);
});

test('an upload 3 hours late from a correct device gets recorded_offline and no clock_skew', async () => {
  const { staff } = await createTeam();

  const { body } = await postClockAction(staff, 'clock_in', { occurredAt: getInstantMinutesAgo(180) });

  assert.deepEqual(body.flags, ['recorded_offline']);
  assert.equal(body.needsReview, false);
});
