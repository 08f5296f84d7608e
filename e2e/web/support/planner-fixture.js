import { insertLocation, insertShift } from '../../../dev/fixtures/time-tracking.js';
import { listShifts } from '../../../server/src/shifts/queries.js';
import { test as webTest } from './fixtures.js';

export const test = webTest.extend({
  /** Gives the team one location, "Lobby". */
  planner: async ({ team, server: { pool } }, provideFixture) => {
    const location = await insertLocation(pool, team.company);
    await provideFixture({
      insertStaffShift: (fields) => insertShift(pool, team.staff, location, fields),
      listSavedShifts: () => listShifts(pool, team.company.id, { start: '-infinity', end: 'infinity' }),
    });
  },
});
