import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { buildClockAction, getInstantMinutesAgo, postClockAction } from '../support/clock-actions.js';
import { countCompanyRows } from '../support/row-counts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

test('two clock-ins 300 ms apart with different clientIds leave one open entry', async () => {
  const { company, staff } = await createTeam();
  await postClockAction(staff, 'clock_in', { occurredAt: '2026-01-05T07:00:00.000Z' });

  const response = await postClockAction(staff, 'clock_in', { occurredAt: '2026-01-05T07:00:00.300Z' });

  assert.equal(response.status, 409);
  assert.equal(response.body.code, 'already_clocked_in');
  assert.equal(await countCompanyRows(pool, 'time_entries', company.id), 1);
});

test("the clock_out of a rejected clock_in is stored with it and leaves the other device's entry open", async () => {
  const { staff } = await createTeam();
  const { body: openEntry } = await postClockAction(staff, 'clock_in');
  const rejectedClockIn = buildClockAction('clock_in');
  await staff.post('/time-entries', rejectedClockIn);

  await postClockAction(staff, 'clock_out', { entryClientId: rejectedClockIn.clientId });

  const { rows } = await pool.query(
    'SELECT code FROM clock_conflicts WHERE entry_client_id = $1 ORDER BY code',
    [rejectedClockIn.clientId],
  );
  assert.deepEqual(rows, [{ code: 'already_clocked_in' }, { code: 'entry_not_open' }]);
  assert.deepEqual((await staff.get('/clock')).body.openEntry, openEntry);
});

test('a clock_in inside a closed entry is entry_overlap', async () => {
  const { staff } = await createTeam();
  await insertTimeEntry(pool, staff, {
    clockInAt: '2026-01-05T07:00:00Z',
    clockOutAt: '2026-01-05T15:00:00Z',
  });

  const { body } = await postClockAction(staff, 'clock_in', { occurredAt: '2026-01-05T14:00:00Z' });

  assert.equal(body.code, 'entry_overlap');
});

test('a voided open entry does not block a clock_in', async () => {
  const { staff } = await createTeam();
  await insertTimeEntry(pool, staff, { clockInAt: getInstantMinutesAgo(60), isVoided: true });

  const response = await postClockAction(staff, 'clock_in');

  assert.equal(response.status, 201);
});

test('an action 25 hours in the future is stored as time_out_of_range', async () => {
  const { company, staff } = await createTeam();

  const { body } = await postClockAction(staff, 'clock_in', { occurredAt: getInstantMinutesAgo(-25 * 60) });

  assert.equal(body.code, 'time_out_of_range');
  assert.equal(await countCompanyRows(pool, 'clock_conflicts', company.id), 1);
});

test('the database rejects overlapping entries of one member', async () => {
  const { staff } = await createTeam();
  await insertTimeEntry(pool, staff, {
    clockInAt: '2026-01-05T07:00:00Z',
    clockOutAt: '2026-01-05T15:00:00Z',
  });

  const insertion = insertTimeEntry(pool, staff, { clockInAt: '2026-01-05T14:59:00Z' });

  await assert.rejects(insertion, { constraint: 'time_entries_no_overlap' });
});
