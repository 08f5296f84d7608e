import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyClockAction } from '../src/clock.js';
import { computeEntryMinutes } from '../src/entry-duration.js';
import { addUploadFlags } from '../src/entry-flags.js';
import { formatMinutes } from '../src/formatting.js';
import {
  groupEntriesByDay,
  groupEntriesByShift,
  reconcileEntries,
  sumEntries,
  sumPlannedMinutes,
} from '../src/hours.js';
import { buildShift, buildTimeEntry } from './builders.js';

function buildClosedEntry(overrides) {
  const entry = buildTimeEntry({
    clockOutAt: '2027-01-08T15:00:00Z',
    syncState: 'synced',
    version: 2,
    ...overrides,
  });
  return { ...entry, ...computeEntryMinutes(entry) };
}

test('three entries of 08:00:10 to 15:20:50 total 22:00', () => {
  const entries = ['04', '05', '06'].map((day) =>
    buildClosedEntry({
      clockInAt: `2027-01-${day}T08:00:10+01:00`,
      clockOutAt: `2027-01-${day}T15:20:50+01:00`,
    }),
  );

  assert.equal(formatMinutes(sumEntries(entries).workedMinutes), '22:00');
});

test('a clock-in on 1 February 00:30 Kyiv time belongs to 31 January in Warsaw and has no flag', () => {
  const occurredAt = '2027-02-01T00:30:00+02:00';
  const clockAction = { action: 'clock_in', occurredAt, sentAt: occurredAt };

  const openEntry = applyClockAction(null, clockAction, { timeZone: 'Europe/Warsaw', shifts: [] });
  const entry = addUploadFlags(openEntry, clockAction, '2027-01-31T22:30:01Z');

  assert.deepEqual([groupEntriesByDay([entry])[0].date, entry.flags], ['2027-01-31', []]);
});

test('entries without a shift form the last group', () => {
  const entries = [null, 'shift-1', null, 'shift-1'].map((shiftId) => buildClosedEntry({ shiftId }));

  const groups = groupEntriesByShift(entries);

  assert.deepEqual(
    groups.map(({ shiftId }) => shiftId),
    ['shift-1', null],
  );
});

test('the planned time of a shift with two entries counts once', () => {
  const entries = [buildClosedEntry({ shift: buildShift() }), buildClosedEntry({ shift: buildShift() })];

  assert.equal(sumPlannedMinutes(entries), 510);
});

test('a pending entry that the server has already applied counts once', () => {
  const pendingEntry = buildClosedEntry({ syncState: 'pending', version: undefined });

  const entries = reconcileEntries([buildClosedEntry()], [pendingEntry]);

  assert.equal(sumEntries(entries).workedMinutes, 480);
});

test("a pending clock-out replaces the server's open entry", () => {
  const pendingEntry = buildClosedEntry({ syncState: 'pending', version: 1 });

  assert.deepEqual(reconcileEntries([buildTimeEntry({ version: 1 })], [pendingEntry]), [pendingEntry]);
});

test('a pending clock-out does not replace an entry that a manager has voided', () => {
  const voidedEntry = buildTimeEntry({ isVoided: true, version: 2 });
  const pendingEntry = buildClosedEntry({ syncState: 'pending', version: 1 });

  assert.deepEqual(reconcileEntries([voidedEntry], [pendingEntry]), [voidedEntry]);
});

test('of two uploaded states of an entry the higher version is kept', () => {
  const [olderEntry, newerEntry] = [buildClosedEntry({ version: 2 }), buildClosedEntry({ version: 3 })];

  assert.deepEqual(reconcileEntries([olderEntry], [newerEntry]), [newerEntry]);
  assert.deepEqual(reconcileEntries([newerEntry], [olderEntry]), [newerEntry]);
});
