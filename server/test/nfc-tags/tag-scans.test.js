import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '@dutytap/domain/time';
import { insertMembership } from '../../../dev/fixtures/accounts.js';
import { insertLocation, insertTag } from '../../../dev/fixtures/time-tracking.js';
import { buildClockAction, postClockAction } from '../support/clock-actions.js';
import { countCompanyRows } from '../support/row-counts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam, signInMember } = await startTestServer();

const FIRST_SCAN_AT = '2026-01-05T07:00:00.000Z';
const LOBBY_TAG_UID = '04A23B1C5D6E80';
const KITCHEN_TAG_UID = '0451C7D2A91F80';

async function createTeamWithTags() {
  const team = await createTeam();
  const lobby = await insertLocation(pool, team.company, { name: 'Lobby' });
  const kitchen = await insertLocation(pool, team.company, { name: 'Kitchen' });
  const lobbyTag = await insertTag(pool, lobby, { tagUid: LOBBY_TAG_UID });
  await insertTag(pool, kitchen, { tagUid: KITCHEN_TAG_UID });
  return { ...team, lobby, kitchen, lobbyTag };
}

function postClockIn(member, elapsedMs = 0, tagUid = LOBBY_TAG_UID) {
  const occurredAt = addMilliseconds(FIRST_SCAN_AT, elapsedMs);
  return postClockAction(member, 'clock_in', { tagUid, occurredAt });
}

function postClockOut(member, entry, elapsedMs, tagUid = LOBBY_TAG_UID) {
  const occurredAt = addMilliseconds(FIRST_SCAN_AT, elapsedMs);
  return postClockAction(member, 'clock_out', { entryClientId: entry.clientId, tagUid, occurredAt });
}

/** Returns a team whose staff member opened `entry` at the lobby tag at FIRST_SCAN_AT. */
async function createTeamAfterFirstScan() {
  const team = await createTeamWithTags();
  return { ...team, entry: (await postClockIn(team.staff)).body };
}

test("a scan clocks in with source nfc at the tag's location", async () => {
  const { staff, lobby, lobbyTag } = await createTeamWithTags();

  const { body: entry } = await postClockIn(staff, 0, '04:a2:3b:1c:5d:6e:80');

  assert.deepEqual([entry.source, entry.tagId, entry.locationId], ['nfc', lobbyTag.id, lobby.id]);
});

test("another company's tag is not registered", async () => {
  await createTeamWithTags();
  const { staff } = await createTeam();

  const response = await postClockIn(staff);

  assert.deepEqual([response.status, response.body.code], [422, 'tag_not_registered']);
});

test('a scan of a tag that was deactivated before the upload is kept and flagged', async () => {
  const { admin, staff, lobbyTag } = await createTeamWithTags();
  await admin.patch(`/nfc-tags/${lobbyTag.id}`, { active: false });

  const { body: entry } = await postClockAction(staff, 'clock_in', { tagUid: LOBBY_TAG_UID });

  assert.deepEqual(entry.flags, ['inactive_tag']);
});

test('a clock-out at another tag stores both locations', async () => {
  const { staff, entry, lobby, kitchen } = await createTeamAfterFirstScan();

  const { body: closedEntry } = await postClockOut(staff, entry, HOUR_MS, KITCHEN_TAG_UID);

  assert.deepEqual([closedEntry.locationId, closedEntry.clockOutLocationId], [lobby.id, kitchen.id]);
});

test("moving a tag does not change an existing entry's location", async () => {
  const { admin, staff, lobby, kitchen, lobbyTag } = await createTeamAfterFirstScan();

  await admin.patch(`/nfc-tags/${lobbyTag.id}`, { locationId: kitchen.id });

  assert.equal((await staff.get('/clock')).body.openEntry.locationId, lobby.id);
});

test('a scan 59.999 s after the last one is debounced', async () => {
  const { staff, entry } = await createTeamAfterFirstScan();

  const response = await postClockOut(staff, entry, 59_999);

  assert.deepEqual([response.status, response.body.code], [409, 'scan_debounced']);
  assert.deepEqual((await staff.get('/clock')).body.openEntry, entry);
});

test('a scan 60 s after the last one is accepted', async () => {
  const { staff, entry } = await createTeamAfterFirstScan();

  const response = await postClockOut(staff, entry, 60_000);

  assert.equal(response.status, 200);
});

test('the debounce applies to a second tag', async () => {
  const { staff, entry } = await createTeamAfterFirstScan();

  const response = await postClockOut(staff, entry, 30 * SECOND_MS, KITCHEN_TAG_UID);

  assert.equal(response.body.code, 'scan_debounced');
});

test('the debounce applies to a second device', async () => {
  const { staff, entry } = await createTeamAfterFirstScan();
  const secondDevice = await signInMember(staff);

  const response = await postClockOut(secondDevice, entry, 30 * SECOND_MS);

  assert.equal(response.body.code, 'scan_debounced');
});

test('the debounce does not apply to another member at the same tag', async () => {
  const { manager } = await createTeamAfterFirstScan();

  const response = await postClockIn(manager, SECOND_MS);

  assert.equal(response.status, 201);
});

test('the debounce does not apply to the same user in another company', async () => {
  const { staff } = await createTeamAfterFirstScan();
  const { company: secondCompany } = await createTeamWithTags();
  const secondMembership = await signInMember(await insertMembership(pool, secondCompany, staff));

  const response = await postClockIn(secondMembership, SECOND_MS);

  assert.equal(response.status, 201);
});

test('a debounced scan does not extend the debounce', async () => {
  const { staff, entry } = await createTeamAfterFirstScan();
  await postClockOut(staff, entry, 50 * SECOND_MS);

  const response = await postClockOut(staff, entry, 60 * SECOND_MS);

  assert.equal(response.status, 200);
});

test('a manual action is neither debounced nor extends the debounce', async () => {
  const { staff, entry } = await createTeamAfterFirstScan();

  const manualResponse = await postClockOut(staff, entry, 30 * SECOND_MS, null);
  const scanResponse = await postClockIn(staff, 60 * SECOND_MS);

  assert.deepEqual([manualResponse.status, scanResponse.status], [200, 201]);
});

test('a scan after the device clock moved back is accepted and flagged', async () => {
  const { staff, entry } = await createTeamAfterFirstScan();

  const response = await postClockOut(staff, entry, -HOUR_MS);

  assert.equal(response.status, 200);
  assert.ok(response.body.flags.includes('clock_skew'));
});

test('two offline scans 8 hours apart that upload together make one entry of 480 minutes', async () => {
  const { staff, entry } = await createTeamAfterFirstScan();

  const { body: closedEntry } = await postClockOut(staff, entry, 8 * HOUR_MS);

  assert.deepEqual([closedEntry.workedMinutes, closedEntry.flags], [480, ['recorded_offline']]);
});

test('a repeated upload of a scan is not a debounce conflict', async () => {
  const { company, staff } = await createTeamWithTags();
  const scan = buildClockAction('clock_in', { tagUid: LOBBY_TAG_UID });
  await staff.post('/time-entries', scan);

  const response = await staff.post('/time-entries', scan);

  assert.equal(response.status, 201);
  assert.equal(await countCompanyRows(pool, 'clock_conflicts', company.id), 0);
});
