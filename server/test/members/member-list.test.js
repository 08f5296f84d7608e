import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertMember } from '../../../dev/fixtures/accounts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

test('members are sorted by name, regardless of letter case and diacritics', async () => {
  const { company, manager } = await createTeam();
  await insertMember(pool, company, { displayName: 'Łukasz Nowak' });
  await insertMember(pool, company, { displayName: 'de Vries' });

  const { body } = await manager.get('/members');

  assert.deepEqual(
    body.items.map((member) => member.displayName),
    ['Anna Neumann', 'de Vries', 'Katrin Schröder', 'Łukasz Nowak', 'Marta Wagner'],
  );
});

test('the list includes a deactivated member', async () => {
  const { company, manager } = await createTeam();
  const { userId, email } = await insertMember(pool, company, { displayName: 'Zofia Lis', active: false });

  const { body } = await manager.get('/members');

  assert.deepEqual(body.items.at(-1), {
    userId,
    displayName: 'Zofia Lis',
    email,
    role: 'staff',
    active: false,
  });
});

test('a page boundary between equal names repeats and omits no member', async () => {
  const { company, staff, manager } = await createTeam();
  await insertMember(pool, company, { displayName: staff.displayName });
  const { body: fullList } = await manager.get('/members');

  const { body: firstPage } = await manager.get('/members', { limit: 1 });
  const { body: secondPage } = await manager.get('/members', { cursor: firstPage.nextCursor });

  assert.deepEqual([...firstPage.items, ...secondPage.items], fullList.items);
});
