import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateMembership } from '../../../dev/fixtures/accounts.js';
import { insertLocation, insertTag } from '../../../dev/fixtures/time-tracking.js';
import { buildClockAction, postClockAction } from '../support/clock-actions.js';
import { countCompanyRows } from '../support/row-counts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

test('a retry after a lost response returns the same entry', async () => {
  const { company, staff } = await createTeam();
  const clockIn = buildClockAction('clock_in');
  const firstResponse = await staff.post('/time-entries', clockIn);

  const retryResponse = await staff.post('/time-entries', { ...clockIn, sentAt: new Date().toISOString() });

  assert.equal(retryResponse.status, firstResponse.status);
  assert.deepEqual(retryResponse.body, firstResponse.body);
  assert.equal(await countCompanyRows(pool, 'time_entries', company.id), 1);
});

test('a repeated clock_in does not start a second entry after the first is closed', async () => {
  const { company, staff } = await createTeam();
  const clockIn = buildClockAction('clock_in');
  await staff.post('/time-entries', clockIn);
  await postClockAction(staff, 'clock_out', {
    entryClientId: clockIn.clientId,
    occurredAt: clockIn.occurredAt,
  });

  await staff.post('/time-entries', clockIn);

  assert.equal(await countCompanyRows(pool, 'time_entries', company.id), 1);
});

test('50 concurrent copies of one action have one effect and one outcome', async () => {
  const { company, staff } = await createTeam();
  const clockIn = buildClockAction('clock_in');

  const responses = await Promise.all(Array.from({ length: 50 }, () => staff.post('/time-entries', clockIn)));

  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([201]));
  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
  assert.equal(await countCompanyRows(pool, 'time_entries', company.id), 1);
  assert.equal(await countCompanyRows(pool, 'clock_conflicts', company.id), 0);
});

test('50 different concurrent clock-ins leave one open entry and 49 conflicts', async () => {
  const { company, staff } = await createTeam();

  await Promise.all(Array.from({ length: 50 }, () => postClockAction(staff, 'clock_in')));

  assert.equal(await countCompanyRows(pool, 'time_entries', company.id), 1);
  assert.equal(await countCompanyRows(pool, 'clock_conflicts', company.id), 49);
});

test('of 20 different concurrent clock-outs exactly one is applied', async () => {
  const { staff } = await createTeam();
  const { body: entry } = await postClockAction(staff, 'clock_in');

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => postClockAction(staff, 'clock_out', { entryClientId: entry.clientId })),
  );

  assert.equal(responses.filter(({ status }) => status === 200).length, 1);
  assert.equal(responses.filter(({ status }) => status === 409).length, 19);
});

test('a repeated conflict stays a conflict after its cause is gone, and is stored once', async () => {
  const { company, staff } = await createTeam();
  const { body: entry } = await postClockAction(staff, 'clock_in');
  const secondClockIn = buildClockAction('clock_in');
  await staff.post('/time-entries', secondClockIn);
  await postClockAction(staff, 'clock_out', { entryClientId: entry.clientId, occurredAt: entry.clockInAt });

  const { body } = await staff.post('/time-entries', secondClockIn);

  assert.equal(body.code, 'already_clocked_in');
  assert.equal(await countCompanyRows(pool, 'clock_conflicts', company.id), 1);
});

test('two users can use the same clientId', async () => {
  const { staff, manager } = await createTeam();
  const clockIn = buildClockAction('clock_in');
  await staff.post('/time-entries', clockIn);

  const { body } = await manager.post('/time-entries', clockIn);

  assert.equal(body.userId, manager.userId);
});

test('a repeat from a deactivated member gets no_access instead of the stored outcome', async () => {
  const { staff } = await createTeam();
  const clockIn = buildClockAction('clock_in');
  await staff.post('/time-entries', clockIn);
  await updateMembership(pool, staff, { active: false });

  const { body } = await staff.post('/time-entries', clockIn);

  assert.equal(body.code, 'no_access');
});

test('a 422 is not recorded, so the same clientId can succeed later', async () => {
  const { company, staff } = await createTeam();
  const clockIn = buildClockAction('clock_in', { tagUid: '04A23B1C5D6E80' });
  await staff.post('/time-entries', clockIn).expect(422);
  await insertTag(pool, await insertLocation(pool, company), { tagUid: clockIn.tagUid });

  const response = await staff.post('/time-entries', clockIn);

  assert.equal(response.status, 201);
});
