import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { insertCompany } from '../../../dev/fixtures/accounts.js';
import { insertLocation } from '../../../dev/fixtures/time-tracking.js';
import { countCompanyRows } from '../support/row-counts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

function postLocation(member, name) {
  return member.post('/locations', { clientId: randomUUID(), name });
}

function postLocations(member, names) {
  return member.post('/locations/bulk', { clientId: randomUUID(), names });
}

function listNames(response) {
  return response.body.items.map(({ name }) => name);
}

function buildRoomNames(count) {
  return Array.from({ length: count }, (_, index) => `Room ${index}`);
}

test('staff can list a location that an admin created', async () => {
  const { company, admin, staff } = await createTeam();

  const response = await postLocation(admin, '  Room \t 101 ');

  assert.equal(response.status, 201);
  assert.deepEqual((await staff.get('/locations')).body.items, [
    { id: response.body.id, companyId: company.id, name: 'Room 101', active: true },
  ]);
});

test("pages list only the company's locations, by name in any letter case", async () => {
  const { admin } = await createTeam();
  await postLocations(admin, ['Spa', 'kitchen', 'Basement']);
  await insertLocation(pool, await insertCompany(pool), { name: 'Garage' });

  const firstPage = await admin.get('/locations', { limit: 2 });
  const secondPage = await admin.get('/locations', { limit: 2, cursor: firstPage.body.nextCursor });

  assert.deepEqual([listNames(firstPage), listNames(secondPage)], [['Basement', 'kitchen'], ['Spa']]);
});

test('a name that differs only in letter case, spacing or Unicode composition is taken', async () => {
  const { admin } = await createTeam();
  await postLocation(admin, 'Alte Küche');

  const response = await postLocation(admin, ' ALTE  Ku\u0308che');

  assert.deepEqual([response.status, response.body.code], [409, 'location_name_taken']);
});

test('a concurrently repeated creation returns the same location', async () => {
  const { admin } = await createTeam();
  const body = { clientId: randomUUID(), name: 'Lobby' };

  const [first, second] = await Promise.all([admin.post('/locations', body), admin.post('/locations', body)]);

  assert.deepEqual([first.status, second.status], [201, 201]);
  assert.deepEqual(second.body, first.body);
});

for (const [description, name] of [
  ['only spaces', '   '],
  ['a NUL character', 'Lob\0by'],
  ['101 characters', 'x'.repeat(101)],
]) {
  test(`a name with ${description} is refused`, async () => {
    const { admin } = await createTeam();

    const response = await postLocation(admin, name);

    assert.deepEqual([response.status, response.body.details[0].field], [400, 'name']);
  });
}

test('deactivating a location keeps its name', async () => {
  const { company, admin } = await createTeam();
  const location = await insertLocation(pool, company);

  const response = await admin.patch(`/locations/${location.id}`, { active: false });

  assert.deepEqual(response.body, { ...location, active: false });
});

test("a location cannot be renamed to another location's name", async () => {
  const { company, admin } = await createTeam();
  await insertLocation(pool, company, { name: 'Lobby' });
  const spa = await insertLocation(pool, company, { name: 'Spa' });

  const response = await admin.patch(`/locations/${spa.id}`, { name: 'lobby' });

  assert.deepEqual([response.status, response.body.code], [409, 'location_name_taken']);
});

test('a bulk request skips existing and repeated names', async () => {
  const { admin } = await createTeam();
  await postLocation(admin, 'Lobby');

  const response = await postLocations(admin, ['Spa', 'LOBBY', 'spa', 'Kitchen', 'Spa']);

  assert.deepEqual(listNames(response), ['Kitchen', 'Spa']);
  assert.deepEqual(response.body.skippedNames, ['LOBBY', 'spa', 'Spa']);
});

test('a repeated bulk request returns its first outcome', async () => {
  const { admin } = await createTeam();
  const body = { clientId: randomUUID(), names: ['Spa', 'Kitchen'] };
  const firstResponse = await admin.post('/locations/bulk', body);

  const repeatedResponse = await admin.post('/locations/bulk', body);

  assert.deepEqual([repeatedResponse.status, repeatedResponse.body], [201, firstResponse.body]);
});

test('a bulk request with one invalid name creates nothing', async () => {
  const { company, admin } = await createTeam();

  const response = await postLocations(admin, ['Spa', '']);

  assert.equal(response.body.details[0].field, 'names.1');
  assert.equal(await countCompanyRows(pool, 'locations', company.id), 0);
});

test('a bulk request with 1,001 names is refused', async () => {
  const { admin } = await createTeam();

  const response = await postLocations(admin, buildRoomNames(1001));

  assert.equal(response.status, 400);
});

test('concurrent bulk requests with 1,000 names in opposite order create each name once', async () => {
  const { company, admin } = await createTeam();
  const names = buildRoomNames(1000);

  const [first, second] = await Promise.all([
    postLocations(admin, names),
    postLocations(admin, names.toReversed()),
  ]);

  assert.deepEqual([first.status, second.status], [201, 201]);
  assert.equal(await countCompanyRows(pool, 'locations', company.id), 1000);
});
