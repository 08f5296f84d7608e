import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { ENTRY_FLAGS } from '@dutytap/domain/entry-flags';
import { LANGUAGES } from '@dutytap/domain/languages';
import {
  insertCompany,
  insertMember,
  insertMembership,
  updateMembership,
} from '../../../dev/fixtures/accounts.js';
import {
  insertLocation,
  insertShift,
  insertTag,
  insertTimeEntry,
} from '../../../dev/fixtures/time-tracking.js';
import {
  buildBreak,
  buildTimes,
  getBerlinInstant,
  JANUARY,
  patchEntry,
  postEntry,
} from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';

const ENTRIES_PATH = '/team/time-entries.csv';
const TOTALS_PATH = '/team/hours.csv';
const ENTRY_OF_450_MINUTES = { ...buildTimes('08:00', '16:00'), breaks: [buildBreak('12:00', '12:30')] };

const { pool, createTeam, createMember } = await startTestServer();

async function downloadRows(manager, path, query) {
  const { text } = await manager.get(path, { ...JANUARY, ...query }).expect(200);
  return parse(text, { bom: true, columns: true, record_delimiter: ['\r\n', '\n', '\r'] });
}

function sumColumn(rows, header) {
  return rows.reduce((total, row) => total + Number(row[header]), 0);
}

test('an entry is one row with times in the company time zone', async () => {
  const { company, staff, manager } = await createTeam({ timezone: 'Europe/Helsinki' });
  const tag = await insertTag(pool, await insertLocation(pool, company));
  await insertTimeEntry(pool, staff, { ...ENTRY_OF_450_MINUTES, tag, flags: ['clock_skew'] });

  const rows = await downloadRows(manager, ENTRIES_PATH);

  assert.deepEqual(rows, [
    {
      Name: 'Anna Neumann',
      'E-mail': staff.email,
      Date: '2026-01-05',
      Start: '2026-01-05 09:00',
      End: '2026-01-05 17:00',
      'Breaks (minutes)': '30',
      'Worked (minutes)': '450',
      'Worked (hours)': '7.50',
      Status: 'Completed',
      Location: 'Lobby',
      'Clocked in': 'NFC tag',
      Notes: 'Phone time differs',
      'Needs review': 'Yes',
      'Edited by': '',
      Reason: '',
    },
  ]);
});

test('a member is one row of totals', async () => {
  const { staff, manager } = await createTeam();
  await insertTimeEntry(pool, staff, ENTRY_OF_450_MINUTES);
  await insertTimeEntry(pool, staff, { ...buildTimes('18:00', '18:20'), flags: ['clock_skew'] });

  const rows = await downloadRows(manager, TOTALS_PATH);

  assert.deepEqual(rows, [
    {
      Name: 'Anna Neumann',
      'E-mail': staff.email,
      From: '2026-01-01',
      To: '2026-01-31',
      Entries: '2',
      'Breaks (minutes)': '30',
      'Worked (minutes)': '470',
      'Worked (hours)': '7.83',
      'Entries to review': '1',
    },
  ]);
});

for (const path of [ENTRIES_PATH, TOTALS_PATH]) {
  for (const locale of ['de', 'pl']) {
    test(`${path} in ${locale} has a BOM, semicolons, CRLF and a decimal comma`, async () => {
      const { company, manager } = await createTeam();
      const member = await insertMember(pool, company, { displayName: 'Łucja Weiß' });
      await insertTimeEntry(pool, member, ENTRY_OF_450_MINUTES);

      const { text } = await manager.get(path, { ...JANUARY, locale });

      assert.match(text, /^\uFEFF.+\r\nŁucja Weiß;.+;30;450;7,50;.+\r\n$/);
    });
  }

  test(`${path} adds up to GET /team/hours despite open and voided entries`, async () => {
    const { staff, manager, admin } = await createTeam();
    await insertTimeEntry(pool, staff, ENTRY_OF_450_MINUTES);
    await insertTimeEntry(pool, staff, { ...ENTRY_OF_450_MINUTES, isVoided: true });
    await insertTimeEntry(pool, manager, buildTimes('08:00', '09:00'));
    await insertTimeEntry(pool, admin, { clockInAt: getBerlinInstant('08:00') });

    const rows = await downloadRows(manager, path);

    const { body: report } = await manager.get('/team/hours', JANUARY);
    assert.equal(sumColumn(rows, 'Worked (minutes)'), report.workedMinutes);
    assert.equal(sumColumn(rows, 'Breaks (minutes)'), report.breakDurationMinutes);
    assert.equal(sumColumn(rows, 'Worked (hours)'), 8.5);
  });

  test(`${path} includes a deactivated member`, async () => {
    const { staff, manager } = await createTeam();
    await insertTimeEntry(pool, staff, ENTRY_OF_450_MINUTES);
    await updateMembership(pool, staff, { active: false });

    const rows = await downloadRows(manager, path);

    assert.equal(sumColumn(rows, 'Worked (minutes)'), 450);
  });

  test(`${path} excludes a member's entries in another company`, async () => {
    const { staff, manager } = await createTeam();
    const otherMembership = await insertMembership(pool, await insertCompany(pool), staff);
    await insertTimeEntry(pool, staff, ENTRY_OF_450_MINUTES);
    await insertTimeEntry(pool, otherMembership, buildTimes('18:00', '20:00'));

    const rows = await downloadRows(manager, path);

    assert.equal(sumColumn(rows, 'Worked (minutes)'), 450);
  });

  test(`${path} without entries is a CSV attachment with only the header row`, async () => {
    const { manager } = await createTeam();

    const { text, headers } = await manager.get(path, JANUARY);

    assert.match(text, /^\uFEFFName,E-mail,.+\r\n$/);
    assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
    assert.match(headers['content-disposition'], /^attachment; filename=.+_2026-01-01_2026-01-31\.csv/);
  });

  test(`${path} rejects an unsupported locale`, async () => {
    const { manager } = await createTeam();

    const { status, body } = await manager.get(path, { ...JANUARY, locale: 'fr' });

    assert.deepEqual([status, body.details[0].field], [400, 'locale']);
  });
}

for (const text of ['=2+3*4', '+49 30', '-2+3*4', '@SUM(A1)', '00007', '12.10', '10-12', '12E10']) {
  test(`${text} is escaped in every column of user-entered text`, async () => {
    const company = await insertCompany(pool);
    const manager = await createMember(company, { role: 'manager', displayName: text });
    const tag = await insertTag(pool, await insertLocation(pool, company, { name: text }));
    const entry = await insertTimeEntry(pool, manager, { ...ENTRY_OF_450_MINUTES, tag });
    await patchEntry(manager, entry, { isVoided: true, editReason: text }).expect(200);

    const [entryRow] = await downloadRows(manager, ENTRIES_PATH);
    const [totalsRow] = await downloadRows(manager, TOTALS_PATH);

    const cells = [entryRow.Name, entryRow.Location, entryRow['Edited by'], entryRow.Reason, totalsRow.Name];
    assert.deepEqual(new Set(cells), new Set([`'${text}`]));
  });
}

for (const editReason of ['Left early\n=2+3', 'Left early\r=2+3', 'Said "ill", left; came back']) {
  test(`the reason ${JSON.stringify(editReason)} stays in one cell`, async () => {
    const { staff, manager } = await createTeam();
    await postEntry(manager, staff, { ...ENTRY_OF_450_MINUTES, editReason });

    const [row] = await downloadRows(manager, ENTRIES_PATH);

    assert.equal(row.Reason, editReason);
  });
}

for (const locale of LANGUAGES) {
  test(`flags in ${locale} have the labels that the app shows`, async () => {
    const { staff, manager } = await createTeam();
    await insertTimeEntry(pool, staff, { ...ENTRY_OF_450_MINUTES, flags: ENTRY_FLAGS });
    const appTranslationsUrl = new URL(`../../../mobile/src/i18n/${locale}/hours.json`, import.meta.url);
    const { flags } = JSON.parse(readFileSync(appTranslationsUrl, 'utf8'));

    const { text } = await manager.get(ENTRIES_PATH, { ...JANUARY, locale });

    assert.ok(text.includes(ENTRY_FLAGS.map((flag) => flags[flag].label).join(', ')), text);
  });
}

test('a night entry across the change to summer time has wall-clock times and elapsed minutes', async () => {
  const { staff, manager } = await createTeam();
  await insertTimeEntry(pool, staff, {
    clockInAt: getBerlinInstant('22:00', '2026-03-28'),
    clockOutAt: getBerlinInstant('06:00', '2026-03-29'),
  });

  const [row] = await downloadRows(manager, ENTRIES_PATH, { from: '2026-03-28', to: '2026-03-28' });

  assert.deepEqual(
    [row.Start, row.End, row['Worked (minutes)']],
    ['2026-03-28 22:00', '2026-03-29 06:00', '420'],
  );
});

test('an entry without a tag has the location of its shift', async () => {
  const { company, staff, manager } = await createTeam();
  const location = await insertLocation(pool, company, { name: 'Kitchen' });
  const { clockInAt, clockOutAt } = ENTRY_OF_450_MINUTES;
  const shift = await insertShift(pool, staff, location, { startsAt: clockInAt, endsAt: clockOutAt });
  await insertTimeEntry(pool, staff, { ...ENTRY_OF_450_MINUTES, shiftId: shift.id });

  const [row] = await downloadRows(manager, ENTRIES_PATH);

  assert.equal(row.Location, 'Kitchen');
});

test('entries are sorted by name and start across batches', async () => {
  const { staff, manager, admin } = await createTeam();
  for (const member of [manager, admin, staff]) {
    await insertTimeEntry(pool, member, buildTimes('08:00', '09:00', '2026-06-01'));
  }
  await insertTimeEntry(pool, admin, buildTimes('08:00', '09:00', '2026-02-01'));

  const rows = await downloadRows(manager, ENTRIES_PATH, { to: '2026-12-31' });

  assert.deepEqual(
    rows.map((row) => `${row.Name} ${row.Date}`),
    [
      'Anna Neumann 2026-06-01',
      'Katrin Schröder 2026-02-01',
      'Katrin Schröder 2026-06-01',
      'Marta Wagner 2026-06-01',
    ],
  );
});
