import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertLocation, insertShift, insertTag } from '../../../dev/fixtures/time-tracking.js';
import { getInstantMinutesAgo, postClockAction } from '../support/clock-actions.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

test("GET /clock returns the caller's open entry and no other member's", async () => {
  const { staff, manager } = await createTeam();
  const { body: entry } = await postClockAction(staff, 'clock_in');
  await postClockAction(manager, 'clock_in');

  const { body } = await staff.get('/clock');

  assert.deepEqual(body.openEntry, entry);
  assert.deepEqual(body.recentEntries, [entry]);
});

test("GET /clock returns only the caller's shifts", async () => {
  const { company, staff, manager } = await createTeam();
  const location = await insertLocation(pool, company);
  const times = { startsAt: getInstantMinutesAgo(60), endsAt: getInstantMinutesAgo(-60) };
  const ownShift = await insertShift(pool, staff, location, times);
  await insertShift(pool, manager, location, times);

  const { body } = await staff.get('/clock');

  assert.deepEqual(body.shifts, [ownShift]);
});

test("GET /clock returns only the active company's tags", async () => {
  const { company, staff } = await createTeam();
  const { company: otherCompany } = await createTeam();
  const tag = await insertTag(pool, await insertLocation(pool, company));
  await insertTag(pool, await insertLocation(pool, otherCompany), { tagUid: '04C91E6A2B7480' });

  const { body } = await staff.get('/clock');

  assert.deepEqual(body.tags, [tag]);
});
