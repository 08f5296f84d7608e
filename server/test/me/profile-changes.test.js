import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/test-server.js';

const { createTeam } = await startTestServer();

test('a new locale leaves the other fields unchanged', async () => {
  const { staff } = await createTeam();
  const { body: previousUser } = await staff.get('/me');

  await staff.patch('/me', { locale: 'pl' });

  assert.deepEqual((await staff.get('/me')).body, { ...previousUser, locale: 'pl' });
});

test('a display name is trimmed', async () => {
  const { staff } = await createTeam();

  const { body } = await staff.patch('/me', { displayName: ' Anna Lis ' });

  assert.equal(body.displayName, 'Anna Lis');
});

test('notification preferences merge with the stored ones', async () => {
  const { staff } = await createTeam();
  await staff.patch('/me', { notificationPreferences: { shiftChanged: false } });

  const { body } = await staff.patch('/me', { notificationPreferences: { defectResolved: false } });

  assert.deepEqual(body.notificationPreferences, {
    defectAssigned: true,
    defectResolved: false,
    shiftChanged: false,
  });
});

const INVALID_CHANGES_BY_FIELD = {
  displayName: { displayName: 'Anna\0' },
  locale: { locale: 'fr' },
  'notificationPreferences.shiftChanged': { notificationPreferences: { shiftChanged: 'no' } },
};

for (const [field, changes] of Object.entries(INVALID_CHANGES_BY_FIELD)) {
  test(`an invalid ${field} is rejected`, async () => {
    const { staff } = await createTeam();

    const { status, body } = await staff.patch('/me', changes);

    assert.deepEqual([status, body.details[0].field], [400, field]);
  });
}
