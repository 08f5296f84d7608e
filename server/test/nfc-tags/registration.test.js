import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { insertLocation, insertTag, insertTagScan } from '../../../dev/fixtures/time-tracking.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

async function createTeamWithLobby() {
  const team = await createTeam();
  return { ...team, lobby: await insertLocation(pool, team.company) };
}

function buildRegistration(location, overrides) {
  const defaults = { tagUid: '04A23B1C5D6E80', locationId: location.id, label: 'Staff entrance' };
  return { clientId: randomUUID(), ...defaults, ...overrides };
}

test('a UID with separators and lowercase letters is registered in normalized form', async () => {
  const { company, admin, lobby } = await createTeamWithLobby();

  const response = await admin.post(
    '/nfc-tags',
    buildRegistration(lobby, { tagUid: '04:a2:3b 1c-5d-6e-80' }),
  );

  assert.equal(response.status, 201);
  assert.deepEqual(response.body, {
    id: response.body.id,
    companyId: company.id,
    tagUid: '04A23B1C5D6E80',
    locationId: lobby.id,
    locationName: 'Lobby',
    label: 'Staff entrance',
    active: true,
    lastUsedAt: null,
  });
});

test('a duplicate UID is refused with the existing tag in details', async () => {
  const { admin, lobby } = await createTeamWithLobby();
  const { body: existingTag } = await admin.post('/nfc-tags', buildRegistration(lobby, { active: false }));

  const { status, body } = await admin.post('/nfc-tags', buildRegistration(lobby, { label: 'Back door' }));

  assert.deepEqual([status, body.code, body.details], [409, 'tag_already_registered', existingTag]);
});

test('of two concurrent registrations of one UID, one succeeds', async () => {
  const { admin, lobby } = await createTeamWithLobby();
  const registerTag = () => admin.post('/nfc-tags', buildRegistration(lobby));

  const responses = await Promise.all([registerTag(), registerTag()]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('a repeated registration returns the same tag', async () => {
  const { admin, lobby } = await createTeamWithLobby();
  const registration = buildRegistration(lobby);
  const { body: tag } = await admin.post('/nfc-tags', registration);

  const response = await admin.post('/nfc-tags', registration);

  assert.deepEqual([response.status, response.body], [201, tag]);
});

test('two companies can register the same UID', async () => {
  const { admin, lobby } = await createTeamWithLobby();
  const foreignTag = await insertTag(pool, (await createTeamWithLobby()).lobby);

  const response = await admin.post('/nfc-tags', buildRegistration(lobby, { tagUid: foreignTag.tagUid }));

  assert.equal(response.status, 201);
});

for (const [description, field, value] of [
  ['a random UID', 'tagUid', '08:1A:2B:3C'],
  ['a UID with an odd digit count', 'tagUid', '04A23B1C5'],
  ['an empty label', 'label', ' '],
]) {
  test(`${description} is refused`, async () => {
    const { admin, lobby } = await createTeamWithLobby();

    const response = await admin.post('/nfc-tags', buildRegistration(lobby, { [field]: value }));

    assert.deepEqual([response.status, response.body.details[0].field], [400, field]);
  });
}

test('an edit changes only the given fields', async () => {
  const { company, admin, lobby } = await createTeamWithLobby();
  const { body: tag } = await admin.post('/nfc-tags', buildRegistration(lobby));
  const spa = await insertLocation(pool, company, { name: 'Spa' });

  const response = await admin.patch(`/nfc-tags/${tag.id}`, { tagUid: tag.tagUid, locationId: spa.id });

  assert.deepEqual(response.body, { ...tag, locationId: spa.id, locationName: 'Spa' });
});

test('an edit with a different UID is refused and changes nothing', async () => {
  const { admin, lobby } = await createTeamWithLobby();
  const { body: tag } = await admin.post('/nfc-tags', buildRegistration(lobby));

  const response = await admin.patch(`/nfc-tags/${tag.id}`, { tagUid: '0451C7D2A91F80', label: 'Back door' });

  assert.deepEqual([response.status, response.body.code], [422, 'tag_uid_immutable']);
  assert.deepEqual((await admin.get('/nfc-tags')).body.items, [tag]);
});

test('lastUsedAt is the newest scan, also when an older scan was uploaded later', async () => {
  const { admin, staff, lobby } = await createTeamWithLobby();
  const tag = await insertTag(pool, lobby);
  await insertTagScan(pool, admin, tag, '2026-01-06T07:00:00Z');
  await insertTagScan(pool, staff, tag, '2026-01-05T07:00:00Z');

  const response = await admin.get('/nfc-tags');

  assert.equal(response.body.items[0].lastUsedAt, '2026-01-06T07:00:00.000Z');
});

test('pages list tags with equal labels once each', async () => {
  const { admin, lobby } = await createTeamWithLobby();
  const tagUids = ['04000000000001', '04000000000002', '04000000000003'];
  await Promise.all(tagUids.map((tagUid) => insertTag(pool, lobby, { tagUid, label: 'Door' })));

  const { body: firstPage } = await admin.get('/nfc-tags', { limit: 2 });
  const { body: secondPage } = await admin.get('/nfc-tags', { cursor: firstPage.nextCursor });

  assert.deepEqual([...firstPage.items, ...secondPage.items].map(({ tagUid }) => tagUid).sort(), tagUids);
});
