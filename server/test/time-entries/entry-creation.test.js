import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { updateMembership } from '../../../dev/fixtures/accounts.js';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { getInstantMinutesAgo } from '../support/clock-actions.js';
import { buildBreak, buildTimes, postEntry } from '../support/entry-writes.js';
import { countCompanyRows } from '../support/row-counts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

test('an added entry has its minutes, its editor and a created event', async () => {
  const { manager, staff } = await createTeam();

  const { status, body } = await postEntry(manager, staff, {
    ...buildTimes('08:00', '16:30'),
    breaks: [buildBreak('12:00', '12:30')],
  });

  assert.equal(status, 201);
  assert.deepEqual(
    [body.workedMinutes, body.editedBy, body.events[0].type],
    [480, manager.userId, 'created'],
  );
});

test('a repeated request adds one entry', async () => {
  const { company, manager, staff } = await createTeam();
  const fields = { ...buildTimes('08:00', '16:00'), clientId: randomUUID() };
  const firstResponse = await postEntry(manager, staff, fields);

  const secondResponse = await postEntry(manager, staff, fields);

  assert.deepEqual(secondResponse.body, firstResponse.body);
  assert.equal(await countCompanyRows(pool, 'time_entries', company.id), 1);
});

test('an entry can start in the minute in which the previous one ended', async () => {
  const { manager, staff } = await createTeam();
  await insertTimeEntry(pool, staff, {
    clockInAt: '2026-01-05T06:00:00+01:00',
    clockOutAt: '2026-01-05T11:00:40+01:00',
  });

  const { body } = await postEntry(manager, staff, buildTimes('11:00', '15:00'));

  assert.equal(body.workedMinutes, 240);
});

test('an end in the future is rejected', async () => {
  const { manager, staff } = await createTeam();

  const { body } = await postEntry(manager, staff, {
    clockInAt: getInstantMinutesAgo(60),
    clockOutAt: getInstantMinutesAgo(-60),
  });

  assert.deepEqual(body.details, [{ field: 'clockOutAt', message: 'Must not be in the future' }]);
});

test('an entry can be added for a deactivated member', async () => {
  const { manager, staff } = await createTeam();
  await updateMembership(pool, staff, { active: false });

  const { status } = await postEntry(manager, staff, buildTimes('08:00', '16:00'));

  assert.equal(status, 201);
});
