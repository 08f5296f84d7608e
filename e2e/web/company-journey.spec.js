import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { extractToken, extractUrl, NEW_PASSWORD, runScript } from '../../server/test/support/accounts.js';
import { buildClockAction } from '../../server/test/support/clock-actions.js';
import { getBerlinInstant } from '../../server/test/support/entry-writes.js';
import { captureDownload } from './support/downloads.js';
import { test } from './support/fixtures.js';
import { planShifts } from './support/shift-planning.js';

const COMPANY_OPTIONS = {
  name: 'Hotel Alpenhof',
  timezone: 'Europe/Berlin',
  'admin-email': 'eva@example.com',
  'admin-name': 'Eva Huber',
};

/** Accepts `invitationUrl` through the API, and returns a function that posts a clock action as that member. */
async function joinCompany(request, invitationUrl) {
  const { origin } = new URL(invitationUrl);
  const fetchJson = async (path, options) =>
    (await request.fetch(origin + path, { failOnStatusCode: true, ...options })).json();
  const credentials = { invitationToken: extractToken(invitationUrl), password: NEW_PASSWORD };
  const { accessToken } = await fetchJson('/auth/accept-invitation', { method: 'POST', data: credentials });
  const userHeaders = { Authorization: `Bearer ${accessToken}` };
  const { items: companies } = await fetchJson('/me/companies', { headers: userHeaders });
  const headers = { ...userHeaders, 'X-Company-Id': companies[0].id };
  return (clockAction) => fetchJson('/time-entries', { method: 'POST', headers, data: clockAction });
}

async function clockEntry(postClockAction, date, timeByAction) {
  let entryClientId;
  for (const [action, time] of Object.entries(timeByAction)) {
    const clockAction = buildClockAction(action, { entryClientId, occurredAt: getBerlinInstant(time, date) });
    entryClientId ??= clockAction.clientId;
    await postClockAction(clockAction);
  }
}

async function downloadRows(web, contentLabel) {
  await web.getButton('Export CSV').click();
  await web.page.getByRole('radio', { name: contentLabel }).check();
  const { text } = await captureDownload(web.page, () => web.getButton('Download').click());
  return parse(text, { bom: true, columns: true });
}

test('a new company goes from an empty database to a timesheet export', async ({
  webWithEmptyDatabase: web,
  page,
  request,
}) => {
  const openMenuPage = (name) => page.getByRole('navigation').getByRole('link', { name }).click();

  await test.step('create the company and accept the invitation', async () => {
    const { stdout } = await runScript('create-company', COMPANY_OPTIONS, web.environment);
    await page.goto(extractUrl(stdout));
    await web.getField('New password').fill(NEW_PASSWORD);
    await web.getButton('Accept invitation').click();
    await expect(page.getByRole('navigation')).toContainText('Hotel Alpenhof');
  });

  await test.step('add locations', async () => {
    await openMenuPage('Locations');
    await web.getButton('Add locations').click();
    await web.getField('Names').fill('Lobby\nKitchen');
    await web.getButton('Add 2 locations').click();
    await expect(page.getByText('2 locations added')).toBeVisible();
  });

  const [postAsNina, postAsLucja] = await test.step('invite members', async () => {
    await openMenuPage('Members');
    await web.getButton('Paste a list').click();
    await web.getField('List').fill('Nina Vogel\tnina@example.com\nŁucja Weiß\tlucja@example.com');
    await web.getButton('Invite 2 people').click();
    return Promise.all(
      ['Nina Vogel', 'Łucja Weiß'].map(async (name) =>
        joinCompany(request, await web.getField(name).inputValue()),
      ),
    );
  });

  await test.step('plan a week and copy it', async () => {
    await web.openPage('/planner?week=2026-01-05');
    await planShifts(web, {
      memberNames: ['Nina Vogel', 'Łucja Weiß'],
      weekdays: ['Mon', 'Tue'],
      startTime: '08:00',
      endTime: '16:30',
      locationName: 'Kitchen',
    });
    await web.getButton('Copy week').click();
    await web.getButton('Copy shifts').click();
    await expect(page.getByText('4 shifts copied')).toBeVisible();
  });

  await test.step('clock through the API', async () => {
    const fullDay = { clock_in: '08:00', start_break: '12:00', end_break: '12:30', clock_out: '16:30' };
    await clockEntry(postAsNina, '2026-01-05', fullDay);
    await clockEntry(postAsNina, '2026-01-12', { clock_in: '08:05', clock_out: '12:20' });
    await clockEntry(postAsLucja, '2026-01-13', { ...fullDay, clock_out: '16:00' });
  });

  await test.step('download the totals', async () => {
    await web.openPage('/timesheets?month=2026-01');
    await expect(web.getRow('Nina Vogel')).toContainText('12:15');
    const rows = await downloadRows(web, 'Totals');
    expect(rows.map((row) => [row.Name, row['Worked (minutes)'], row['Worked (hours)']]).sort()).toEqual([
      ['Nina Vogel', '735', '12.25'],
      ['Łucja Weiß', '450', '7.50'],
    ]);
  });

  await test.step('download the entries, each with the location of its planned or copied shift', async () => {
    const rows = await downloadRows(web, 'All entries');
    expect(rows.map((row) => [row.Start, row['Worked (minutes)'], row.Location]).sort()).toEqual([
      ['2026-01-05 08:00', '480', 'Kitchen'],
      ['2026-01-12 08:05', '255', 'Kitchen'],
      ['2026-01-13 08:00', '450', 'Kitchen'],
    ]);
  });
});
