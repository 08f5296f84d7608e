import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

test('a new name is trimmed and keeps the time zone', async () => {
  const { company, admin } = await createTeam();

  const { body } = await admin.patch('/company', { name: '  Hotel Alpenhof ' });

  assert.deepEqual(body, { ...company, name: 'Hotel Alpenhof' });
});

test('a time zone is stored in its canonical spelling', async () => {
  const { admin } = await createTeam();

  const { body } = await admin.patch('/company', { timezone: ' europe/warsaw' });

  assert.equal(body.timezone, 'Europe/Warsaw');
});

for (const timezone of ['Europe/Atlantis', '+01:00', 'EST', '']) {
  test(`the time zone "${timezone}" is rejected`, async () => {
    const { admin } = await createTeam();

    const { status, body } = await admin.patch('/company', { timezone });

    assert.deepEqual([status, body.details[0].field], [400, 'timezone']);
  });
}

test('a new time zone leaves stored work dates unchanged', async () => {
  const { staff, admin } = await createTeam({ timezone: 'Europe/Berlin' });
  await insertTimeEntry(pool, staff, {
    clockInAt: '2026-11-30T23:30:00Z',
    clockOutAt: '2026-12-01T06:00:00Z',
  });

  await admin.patch('/company', { timezone: 'America/New_York' });

  const { body } = await staff.get('/time-entries', { from: '2026-11-30', to: '2026-12-01' });
  assert.equal(body.items[0].workDate, '2026-12-01');
});
