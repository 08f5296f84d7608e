import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { buildTimes, JANUARY } from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();
const { staff, manager } = await createTeam();
const staffEntry = await insertTimeEntry(pool, staff, buildTimes('08:00', '10:00'));
const managerEntry = await insertTimeEntry(pool, manager, buildTimes('09:00', '16:00'));

for (const path of ['/team/hours', '/team/time-entries', '/team/clock-conflicts', '/team/review-count']) {
  test(`acceptance check 9: GET ${path} is forbidden for staff`, async () => {
    const { status, body } = await staff.get(path, JANUARY);

    assert.deepEqual([status, body.code], [403, 'forbidden']);
  });
}

test("staff cannot read a colleague's entry", async () => {
  assert.equal((await staff.get(`/time-entries/${managerEntry.id}`)).status, 404);
});

test("GET /hours ignores a colleague's userId", async () => {
  const { body } = await staff.get('/hours', { ...JANUARY, userId: manager.userId });

  assert.equal(body.workedMinutes, 120);
});

test('the team list continues at its cursor, newest first', async () => {
  const query = { ...JANUARY, limit: 1 };
  const { body: firstPage } = await manager.get('/team/time-entries', query);

  const { body: lastPage } = await manager.get('/team/time-entries', {
    ...query,
    cursor: firstPage.nextCursor,
  });

  assert.deepEqual(
    [firstPage.items[0].id, lastPage.items[0].id, lastPage.nextCursor],
    [managerEntry.id, staffEntry.id, null],
  );
});

for (const [url, field] of [
  ['/time-entries/not-a-uuid', 'id'],
  ['/team/time-entries?needsReview=false', 'from'],
  ['/team/time-entries?needsReview=maybe', 'needsReview'],
  ['/team/review-count?from=2026-01-01', 'to'],
  ['/team/review-count?from=2026-02-01&to=2026-01-01', 'to'],
  ['/hours?from=2026-01-01&to=2026-01-31&groupBy=week', 'groupBy'],
]) {
  test(`GET ${url} is rejected and names ${field}`, async () => {
    const { status, body } = await manager.get(url);

    assert.deepEqual([status, body.details[0].field], [400, field]);
  });
}
