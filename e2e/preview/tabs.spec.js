import { expect } from '@playwright/test';
import { getZonedDate } from '@dutytap/domain/time';
import { insertLocation, insertShift, insertTimeEntry } from '../../dev/fixtures/time-tracking.js';
import { buildTimes } from '../../server/test/support/entry-writes.js';
import { test } from './support/fixtures.js';

function buildTimesToday({ timeZone }, startTime, endTime) {
  return buildTimes(startTime, endTime, getZonedDate(new Date(), timeZone));
}

/** Returns a polling assertion on the rows of `query`, whose parameter $1 is the ID of `company`. */
function expectRows({ pool }, company, query) {
  return expect.poll(async () => (await pool.query(query, [company.id])).rows);
}

test('Clock: an offline clock-in survives a reload and is uploaded once', async ({ phone, team, server }) => {
  const entriesQuery = 'SELECT user_id AS "userId" FROM time_entries WHERE company_id = $1';
  await phone.signIn(team.staff.email);
  await phone.getText('No shift today').waitFor();
  await phone.callFake('networkMonitor', 'setConnected', false);
  await phone.pressButton('Clock in');
  await phone.getText('On duty').waitFor();

  await phone.page.reload();

  await expect(phone.getText('On duty')).toBeVisible();
  await expect(phone.getText('Pending upload')).toBeVisible();
  await expectRows(server, team.company, entriesQuery).toEqual([]);

  await phone.callFake('networkMonitor', 'setConnected', true);

  await expect(phone.getText('Pending upload')).toBeHidden();
  await expectRows(server, team.company, entriesQuery).toEqual([{ userId: team.staff.userId }]);
});

test("Hours: a manager accepts a member's flagged entry", async ({ phone, team, server }) => {
  await insertTimeEntry(server.pool, team.staff, { ...buildTimes('08:00', '16:00'), flags: ['clock_skew'] });
  await phone.signIn(team.manager.email);
  await phone.openTab('hours');
  await phone.getText('Team').click();
  await phone.getText('Needs review · 1').click();

  await phone.pressButton('Accept times');

  await expect(phone.getText('Nothing to review')).toBeVisible();
});

test("Schedule: a manager adds a note to today's shift", async ({ phone, team, server: { pool } }) => {
  const { clockInAt: startsAt, clockOutAt: endsAt } = buildTimesToday(team.staff, '08:00', '16:00');
  await insertShift(pool, team.staff, await insertLocation(pool, team.company), { startsAt, endsAt });
  const shiftRow = phone.page.getByRole('button', { name: /08:00 – 16:00/ });
  await phone.signIn(team.manager.email);
  await phone.openTab('schedule');

  await shiftRow.click();
  await phone.getField('Note (optional)').fill('Bring the spare keys');
  await phone.pressButton('Save');

  await expect(shiftRow).toContainText('Bring the spare keys');
});

test('Defects: a report with a photo is listed and uploaded', async ({ phone, team, server }) => {
  await phone.signIn(team.staff.email);
  await phone.openTab('defects');

  await phone.pressButton('Report');
  await phone.getField('Title').fill('Lift door does not close');
  await phone.pressButton(phone.t('photos.sources.camera'));
  await phone.page.getByRole('button', { name: /^Remove photo/ }).waitFor();
  await phone.pressButton('Save report');

  await expect(phone.getText('Lift door does not close')).toBeVisible();
  await expectRows(server, team.company, 'SELECT title FROM defects WHERE company_id = $1').toEqual([
    { title: 'Lift door does not close' },
  ]);
  await expectRows(server, team.company, 'SELECT 1 FROM photos WHERE company_id = $1').toHaveLength(1);
});

test('Feed: a post is shown to the next member who signs in', async ({ phone, team, server }) => {
  await phone.signIn(team.staff.email);
  await phone.openTab('feed');
  await phone.getField('Write to your team').fill('The spa is open again.');
  await phone.pressButton('Post');
  await expectRows(server, team.company, 'SELECT 1 FROM comments WHERE company_id = $1').toHaveLength(1);
  await phone.getText('Pending upload').waitFor({ state: 'hidden' });

  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await phone.signIn(team.manager.email);
  await phone.openTab('feed');

  await expect(phone.getText('The spa is open again.')).toBeVisible();
});
