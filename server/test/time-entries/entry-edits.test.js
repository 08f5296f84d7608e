import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  insertLocation,
  insertShift,
  insertTag,
  insertTimeEntry,
} from '../../../dev/fixtures/time-tracking.js';
import { getInstantMinutesAgo, postClockAction } from '../support/clock-actions.js';
import {
  buildBreak,
  buildTimes,
  EDIT_REASON,
  getBerlinInstant,
  patchEntry,
} from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

async function createTeamWithEntry(fields = buildTimes('06:00', '10:00')) {
  const team = await createTeam();
  return { ...team, entry: await insertTimeEntry(pool, team.staff, fields) };
}

test('the worker sees the original values, the reason and the editor in the history', async () => {
  const { manager, staff, entry } = await createTeamWithEntry();
  await patchEntry(manager, entry, { clockOutAt: getBerlinInstant('11:00') });

  const { body } = await staff.get(`/time-entries/${entry.id}`);

  const [{ id, at, ...event }] = body.events;
  assert.deepEqual(event, {
    type: 'edited',
    actorId: manager.userId,
    actorName: 'Marta Wagner',
    reason: EDIT_REASON,
    previousValues: { ...buildTimes('06:00', '10:00'), breaks: [], workedMinutes: 240 },
    newValues: { ...buildTimes('06:00', '11:00'), breaks: [], workedMinutes: 300 },
  });
});

test('a reason of four characters after trimming is rejected', async () => {
  const { manager, entry } = await createTeamWithEntry();

  const { status, body } = await patchEntry(manager, entry, { isVoided: true, editReason: ' typo  ' });

  assert.deepEqual([status, body.details[0].field], [400, 'editReason']);
});

test('an end inside the next entry is entry_overlap', async () => {
  const { manager, staff, entry } = await createTeamWithEntry();
  await insertTimeEntry(pool, staff, buildTimes('11:00', '15:00'));

  const { status, body } = await patchEntry(manager, entry, { clockOutAt: getBerlinInstant('11:30') });

  assert.deepEqual([status, body.code], [409, 'entry_overlap']);
});

test('an end at the start of the next entry is accepted', async () => {
  const { manager, staff, entry } = await createTeamWithEntry();
  await insertTimeEntry(pool, staff, buildTimes('11:00', '15:00'));

  const { body } = await patchEntry(manager, entry, { clockOutAt: getBerlinInstant('11:00') });

  assert.equal(body.workedMinutes, 300);
});

test('editing only the end keeps a start in the repeated daylight-saving hour', async () => {
  const { manager, entry } = await createTeamWithEntry({
    clockInAt: '2026-10-25T02:20:00+02:00',
    clockOutAt: '2026-10-25T06:00:00+01:00',
  });

  const { body } = await patchEntry(manager, entry, { clockOutAt: '2026-10-25T07:00:00+01:00' });

  assert.deepEqual([body.clockInAt, body.workedMinutes], [entry.clockInAt, 340]);
});

test('an end before a stored break is rejected and names the break', async () => {
  const { manager, entry } = await createTeamWithEntry({
    ...buildTimes('08:00', '16:30'),
    breaks: [buildBreak('12:00', '12:30')],
  });

  const { status, body } = await patchEntry(manager, entry, { clockOutAt: getBerlinInstant('11:00') });

  assert.deepEqual([status, body.details[0].field], [400, 'breaks.0']);
});

test('a stale version is refused with the current entry', async () => {
  const { manager, admin, entry } = await createTeamWithEntry();
  await patchEntry(admin, entry, { clockOutAt: getBerlinInstant('11:00') });

  const { status, body } = await patchEntry(manager, entry, { clockOutAt: getBerlinInstant('12:00') });

  assert.deepEqual([status, body.code], [409, 'version_conflict']);
  assert.equal(body.details.currentEntry.clockOutAt, getBerlinInstant('11:00'));
});

test('of a concurrent edit and clock-out exactly one closes the entry', async () => {
  const { manager, staff, entry } = await createTeamWithEntry({ clockInAt: getInstantMinutesAgo(120) });

  const responses = await Promise.all([
    patchEntry(manager, entry, { clockOutAt: getInstantMinutesAgo(60) }),
    postClockAction(staff, 'clock_out', { entryClientId: entry.clientId }),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('concurrent repeats of an edit have one effect and the same response', async () => {
  const { manager, entry } = await createTeamWithEntry();
  const changes = { clientId: randomUUID(), clockOutAt: getBerlinInstant('11:00') };

  const responses = await Promise.all([
    patchEntry(manager, entry, changes),
    patchEntry(manager, entry, changes),
  ]);

  const { body: storedEntry } = await manager.get(`/time-entries/${entry.id}`);
  assert.deepEqual(
    responses.map(({ body }) => body),
    [storedEntry, storedEntry],
  );
  assert.equal(storedEntry.events.length, 1);
});

test('closing an open entry ends its open break', async () => {
  const { manager, entry } = await createTeamWithEntry({
    clockInAt: getBerlinInstant('08:00'),
    breaks: [buildBreak('12:00')],
  });

  const { body } = await patchEntry(manager, entry, { clockOutAt: getBerlinInstant('12:20') });

  assert.deepEqual(body.breaks, [buildBreak('12:00', '12:20')]);
});

test('the worker can clock out after a manager moved the start of the open entry', async () => {
  const { manager, staff, entry } = await createTeamWithEntry({ clockInAt: getBerlinInstant('08:30') });
  await patchEntry(manager, entry, { clockInAt: getBerlinInstant('08:00') });

  const { body } = await postClockAction(staff, 'clock_out', {
    entryClientId: entry.clientId,
    occurredAt: getBerlinInstant('12:00'),
  });

  assert.equal(body.workedMinutes, 240);
});

test('moving an entry to another day recomputes workDate and shiftId', async () => {
  const { company, manager, staff, entry } = await createTeamWithEntry();
  const times = buildTimes('08:00', '16:00', '2026-01-07');
  const location = await insertLocation(pool, company);
  const shift = await insertShift(pool, staff, location, {
    startsAt: times.clockInAt,
    endsAt: times.clockOutAt,
  });

  const { body } = await patchEntry(manager, entry, times);

  assert.deepEqual([body.workDate, body.shiftId], ['2026-01-07', shift.id]);
});

test('an edit keeps the source, tag and location', async () => {
  const { company, manager, staff } = await createTeam();
  const tag = await insertTag(pool, await insertLocation(pool, company));
  const entry = await insertTimeEntry(pool, staff, { ...buildTimes('06:00', '10:00'), tag });

  const { body } = await patchEntry(manager, entry, { clockOutAt: getBerlinInstant('11:00') });

  assert.deepEqual([body.source, body.tagId, body.locationId], ['nfc', tag.id, tag.locationId]);
});

test('an entry that a wrong phone clock put in the future can be voided', async () => {
  const { manager, entry } = await createTeamWithEntry({ clockInAt: getInstantMinutesAgo(-120) });

  const { body } = await patchEntry(manager, entry, { isVoided: true });

  assert.deepEqual([body.isVoided, body.events[0].type], [true, 'voided']);
});

test('restoring a voided open entry beside another open entry is entry_overlap', async () => {
  const { manager, staff, entry } = await createTeamWithEntry({
    clockInAt: getBerlinInstant('06:00'),
    isVoided: true,
  });
  await postClockAction(staff, 'clock_in');

  const { body } = await patchEntry(manager, entry, { isVoided: false });

  assert.equal(body.code, 'entry_overlap');
});
