import { insertLocation, insertShift } from '../../../dev/fixtures/time-tracking.js';
import { listShifts } from '../../../server/src/shifts/queries.js';
import { test as webTest } from './fixtures.js';

export const test = webTest.extend({
  /** Gives the team one location, "Lobby". */
  planner: async ({ page, team, server: { pool } }, provideFixture) => {
    const location = await insertLocation(pool, team.company);

    async function selectOption(fieldName, optionName) {
      await page.getByRole('combobox', { name: fieldName, exact: true }).fill(optionName);
      await page.getByRole('option', { name: optionName }).click();
    }

    await provideFixture({
      selectOption,
      insertStaffShift: (fields) => insertShift(pool, team.staff, location, fields),
      listSavedShifts: () => listShifts(pool, team.company.id, { start: '-infinity', end: 'infinity' }),
    });
  },
});
