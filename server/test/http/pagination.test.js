import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

test('following nextCursor returns each entry of the range once, newest first', async () => {
  const { staff } = await createTeam();
  for (const date of ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-06']) {
    await insertTimeEntry(pool, staff, { clockInAt: `${date}T08:00:00Z`, clockOutAt: `${date}T16:00:00Z` });
  }
  const query = { from: '2027-01-04', to: '2027-01-06', limit: 2 };

  const { body: firstPage } = await staff.get('/time-entries', query);
  const { body: lastPage } = await staff.get('/time-entries', { ...query, cursor: firstPage.nextCursor });

  const workDates = [...firstPage.items, ...lastPage.items].map((entry) => entry.workDate);
  assert.deepEqual(workDates, ['2027-01-06', '2027-01-05', '2027-01-04']);
  assert.equal(lastPage.nextCursor, null);
});
