import { expect } from '@playwright/test';
import { insertMember } from '../../dev/fixtures/accounts.js';
import { listAxeViolations } from './support/fixtures.js';
import { test } from './support/planner-fixture.js';

// The company is in Berlin, where daylight saving time starts on the last day of this week.
const WEEK_PATH = '/planner?week=2026-03-23';
const MONDAY_SHIFT = { startsAt: '2026-03-23T07:00:00.000Z', endsAt: '2026-03-23T15:00:00.000Z' };
const MONDAY_SHIFT_LABEL = 'Anna Neumann · Mon, 23 Mar, 08:00 – 16:00 · Lobby';

test.use({ timezoneId: 'America/Los_Angeles' });

test("one form plans several members and days in the company's time zone", async ({ web, team, planner }) => {
  await web.openPageAs(team.manager, WEEK_PATH);

  await web.getButton('Add shift: Anna Neumann, Mon, 23 Mar').click();
  await web.selectOption('Members', 'Marta Wagner');
  await web.getButton('Sat 28').click();
  await web.getField('Start').fill('22');
  await web.getField('End').fill('630');
  await web.getButton('Add break').click();
  await web.getButton('Add 4 shifts').click();

  await expect(web.getRow('Marta Wagner').getByRole('rowheader')).toContainText('15:00 h');
  await expect(web.page.getByRole('columnheader', { name: 'Sat 28' })).toContainText('14:00 h');
  const monday = { startsAt: '2026-03-23T21:00:00.000Z', endsAt: '2026-03-24T05:30:00.000Z' };
  const saturday = { startsAt: '2026-03-28T21:00:00.000Z', endsAt: '2026-03-29T04:30:00.000Z' };
  expect(await planner.listSavedShifts()).toMatchObject([monday, monday, saturday, saturday]);
});

test('an overlap is named, and none of the new shifts is saved', async ({ web, team, planner }) => {
  await planner.insertStaffShift(MONDAY_SHIFT);
  await web.openPageAs(team.manager, WEEK_PATH);

  await web.getButton('Add shift').click();
  await web.getButton('Select all 3').click();
  await web.getButton('Mon 23').click();
  await web.getField('Start').fill('12:00');
  await web.getButton('Add 3 shifts').click();

  await expect(web.page.getByRole('alert').getByRole('listitem')).toHaveText([
    'Anna Neumann: Mon, 23 Mar, 12:00 – 16:00 overlaps the existing shift on Mon, 23 Mar, 08:00 – 16:00.',
  ]);
  expect(await planner.listSavedShifts()).toMatchObject([MONDAY_SHIFT]);
});

test('a retry after a lost response saves the shift once', async ({ web, team, planner }) => {
  await web.openPageAs(team.manager, WEEK_PATH);
  await web.page.route('**/shifts/bulk', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await web.getButton('Add shift: Anna Neumann, Mon, 23 Mar').click();
  await web.getButton('Add 1 shift').click();
  await web.page.getByText('The server cannot be reached').waitFor();

  await web.getButton('Add 1 shift').click();

  await expect(web.page.getByText('1 shift added')).toBeVisible();
  expect(await planner.listSavedShifts()).toMatchObject([MONDAY_SHIFT]);
});

test("an edit keeps another manager's concurrent change", async ({ web, team, planner, server }) => {
  const shift = await planner.insertStaffShift(MONDAY_SHIFT);
  await web.openPageAs(team.manager, WEEK_PATH);
  await web.getButton(MONDAY_SHIFT_LABEL).click();
  await server.pool.query("UPDATE shifts SET note = 'Bring the keys' WHERE id = $1", [shift.id]);

  await web.getField('End').fill('17.15');
  await web.getButton('Save').click();

  await expect(web.getRow('Anna Neumann')).toContainText('08:00–17:15');
  expect(await planner.listSavedShifts()).toMatchObject([{ note: 'Bring the keys' }]);
});

test('deleting a shift leaves the keyboard focus in its cell', async ({ web, team, planner }) => {
  await planner.insertStaffShift(MONDAY_SHIFT);
  await web.openPageAs(team.manager, WEEK_PATH);

  await web.getButton(MONDAY_SHIFT_LABEL).press('Enter');
  await web.getButton('Delete shift').press('Enter');
  await web.getButton('Delete').press('Enter');

  await expect(web.getButton('Add shift: Anna Neumann, Mon, 23 Mar')).toBeFocused();
  expect(await planner.listSavedShifts()).toEqual([]);
});

test('a dragged shift is saved for the member and day of the target cell', async ({ web, team, planner }) => {
  const { id } = await planner.insertStaffShift(MONDAY_SHIFT);
  await web.openPageAs(team.manager, WEEK_PATH);

  await web.getButton(MONDAY_SHIFT_LABEL).dragTo(web.getButton('Add shift: Marta Wagner, Sun, 29 Mar'));
  await web.getButton('Save').click();

  await expect(web.getButton('Marta Wagner · Sun, 29 Mar, 08:00 – 16:00 · Lobby')).toBeVisible();
  expect(await planner.listSavedShifts()).toMatchObject([{ id, startsAt: '2026-03-29T06:00:00.000Z' }]);
});

test('an accidental drag can be cancelled', async ({ web, team, planner }) => {
  await planner.insertStaffShift(MONDAY_SHIFT);
  await web.openPageAs(team.manager, WEEK_PATH);

  await web.getButton(MONDAY_SHIFT_LABEL).dragTo(web.getButton('Add shift: Marta Wagner, Sun, 29 Mar'));
  await web.getButton('Cancel').click();

  await expect(web.getButton(MONDAY_SHIFT_LABEL)).toBeVisible();
  expect(await planner.listSavedShifts()).toMatchObject([{ ...MONDAY_SHIFT, userId: team.staff.userId }]);
});

test('a double click on a cell leaves its form open', async ({ web, team }) => {
  await web.openPageAs(team.manager, WEEK_PATH);

  await web.getButton('Add shift: Anna Neumann, Sun, 29 Mar').dblclick();

  await expect(web.getHeading('Add shift')).toBeVisible();
});

test('copying a week opens the target week with the same wall-clock times', async ({
  web,
  team,
  planner,
}) => {
  await planner.insertStaffShift(MONDAY_SHIFT);
  await web.openPageAs(team.manager, WEEK_PATH);

  await web.getButton('Copy week').click();
  await web.getButton('Copy shifts').click();

  await expect(web.getButton('Anna Neumann · Mon, 30 Mar, 08:00 – 16:00 · Lobby')).toBeVisible();
  await expect(web.page).toHaveURL(/week=2026-03-30$/);
});

test('an invalid week in the URL shows the current week', async ({ web, team }) => {
  await web.openPageAs(team.manager, '/planner?week=2026-02-30');

  await expect(web.page.locator('[role="columnheader"][aria-current="date"]')).toBeVisible();
});

test('the keyboard reaches the last of 200 rows from a single tab stop', async ({ web, team, server }) => {
  const displayNames = Array.from({ length: 200 }, (_, index) => `Worker ${100 + index}`);
  await Promise.all(
    displayNames.map((displayName) => insertMember(server.pool, team.company, { displayName })),
  );
  await web.openPageAs(team.manager, WEEK_PATH);

  await web.getButton('Add shift: Anna Neumann, Mon, 23 Mar').press('Control+End');
  await web.page.keyboard.press('ArrowLeft');

  const expectedButton = web.getButton('Add shift: Worker 299, Sat, 28 Mar');
  await expect(expectedButton).toBeFocused();
  await expect(expectedButton).toBeInViewport();
  await expect(web.page.getByRole('grid').locator('button:not([tabindex="-1"])')).toHaveCount(1);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the ${colorScheme} grid and its dialogs have no serious axe violation`, async ({
    web,
    team,
    planner,
  }) => {
    for (const hour of ['05', '09', '13', '21']) {
      await planner.insertStaffShift({
        startsAt: `2026-03-24T${hour}:00:00Z`,
        endsAt: `2026-03-24T${hour}:45:00Z`,
      });
    }
    await planner.insertStaffShift({
      ...MONDAY_SHIFT,
      breaks: [{ startsAt: '2026-03-23T11:00:00.000Z', minutes: 30 }],
    });
    await web.page.emulateMedia({ colorScheme });
    await web.openPageAs(team.manager, WEEK_PATH);
    await web.getButton(MONDAY_SHIFT_LABEL).waitFor();

    expect(await listAxeViolations(web.page)).toEqual([]);
    for (const buttonName of ['Add shift', MONDAY_SHIFT_LABEL, 'Copy week']) {
      await web.getButton(buttonName).click();
      expect(await listAxeViolations(web.page), buttonName).toEqual([]);
      await web.getButton('Cancel').click();
    }
  });
}
