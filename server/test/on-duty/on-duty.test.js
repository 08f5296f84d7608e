import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateMembership } from '../../../dev/fixtures/accounts.js';
import { insertLocation, insertTag, insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

const clockInAt = '2026-01-05T07:00:00Z';
const ENDED_BREAK = { startAt: '2026-01-05T09:00:00Z', endAt: '2026-01-05T09:15:00Z' };
const OPEN_BREAK = { startAt: '2026-01-05T11:00:00Z', endAt: null };
const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };

test("staff see a clocked-in member's name, location and break state, without times", async () => {
  const { company, staff, manager } = await createTeam();
  const tag = await insertTag(pool, await insertLocation(pool, company));
  await insertTimeEntry(pool, manager, { clockInAt, tag });

  const { body } = await staff.get('/on-duty');

  assert.deepEqual(body.items, [
    { userId: manager.userId, displayName: 'Marta Wagner', locationId: tag.locationId, isOnBreak: false },
  ]);
});

test('only an open break sets isOnBreak', async () => {
  const { staff, manager } = await createTeam();
  await insertTimeEntry(pool, staff, { clockInAt, breaks: [ENDED_BREAK, OPEN_BREAK] });
  await insertTimeEntry(pool, manager, { clockInAt, breaks: [ENDED_BREAK] });

  const [staffItem, managerItem] = (await staff.get('/on-duty')).body.items;

  assert.equal(staffItem.isOnBreak, true);
  assert.equal(managerItem.isOnBreak, false);
});

test('closed entries, voided entries and deactivated members are not on duty', async () => {
  const { staff, manager, admin } = await createTeam();
  await insertTimeEntry(pool, staff, { clockInAt, clockOutAt: '2026-01-05T15:00:00Z' });
  await insertTimeEntry(pool, admin, { clockInAt, isVoided: true });
  await insertTimeEntry(pool, manager, { clockInAt });
  await updateMembership(pool, manager, { active: false });

  const { body } = await staff.get('/on-duty');

  assert.deepEqual(body, EMPTY_PAGE);
});

test("another company's members are not listed", async () => {
  const { staff } = await createTeam();
  await insertTimeEntry(pool, (await createTeam()).staff, { clockInAt });

  const { body } = await staff.get('/on-duty');

  assert.deepEqual(body, EMPTY_PAGE);
});

test('a later page continues in name order with the same totalCount', async () => {
  const { staff, manager, admin } = await createTeam();
  await Promise.all([staff, manager, admin].map((member) => insertTimeEntry(pool, member, { clockInAt })));
  const { body: firstPage } = await staff.get('/on-duty', { limit: 2 });

  const { body } = await staff.get('/on-duty', { cursor: firstPage.nextCursor });

  assert.deepEqual(
    body.items.map(({ displayName }) => displayName),
    ['Marta Wagner'],
  );
  assert.equal(body.totalCount, 3);
});
