import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertCompany, insertMember, insertMembership } from '../../../dev/fixtures/accounts.js';
import { insertLocation, insertTag, insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { buildTimes, JANUARY } from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';

const SORTED_NAMES = ['Bar', 'de Vries', 'Łazienka', 'Öllager', 'Room 2', 'Room 10', 'Spa'];

const { pool, createTeam } = await startTestServer();
const { company, admin } = await createTeam();

for (const [index, name] of SORTED_NAMES.toReversed().entries()) {
  const location = await insertLocation(pool, company, { name });
  await insertTag(pool, location, { label: name, tagUid: `04A23B0${index}` });
  const member = await insertMember(pool, company, { displayName: name });
  await insertTimeEntry(pool, member, buildTimes('08:00', '16:00'));
  await insertTimeEntry(pool, member, { clockInAt: new Date() });
  await insertMembership(pool, await insertCompany(pool, { name }), admin);
}

const LISTS = [
  { path: '/members', listName: 'items', field: 'displayName' },
  { path: '/on-duty', listName: 'items', field: 'displayName' },
  { path: '/team/hours', listName: 'members', field: 'displayName' },
  { path: '/locations', listName: 'items', field: 'name' },
  { path: '/clock', listName: 'locations', field: 'name' },
  { path: '/nfc-tags', listName: 'items', field: 'label' },
  { path: '/me/companies', listName: 'items', field: 'name' },
];

for (const { path, listName, field } of LISTS) {
  test(`GET ${path} sorts ${listName} by base letters, and numbers by value`, async () => {
    const { body } = await admin.get(path, JANUARY);

    const names = body[listName].map((item) => item[field]).filter((name) => SORTED_NAMES.includes(name));
    assert.deepEqual(names, SORTED_NAMES);
  });
}
