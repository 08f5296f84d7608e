import { randomUUID } from 'node:crypto';
import { insertLocation } from '../../../dev/fixtures/time-tracking.js';

/** Returns a new team with a location, and functions that plan shifts as its manager. */
export async function createPlanningTeam({ pool, createTeam }) {
  const team = await createTeam();
  const { company, staff, manager } = team;
  const location = await insertLocation(pool, company);

  /** By default the staff member's shift on Monday 5 January 2026, 08:00 to 16:30 in Berlin. */
  function buildShift(fields) {
    return {
      userId: staff.userId,
      locationId: location.id,
      startsAt: '2026-01-05T07:00:00.000Z',
      endsAt: '2026-01-05T15:30:00.000Z',
      ...fields,
    };
  }

  const postWithClientId = (url, body) => manager.post(url, { clientId: randomUUID(), ...body });

  return {
    ...team,
    location,
    postShift: (fields) => postWithClientId('/shifts', buildShift(fields)),
    postBulk: (shifts, fields) =>
      postWithClientId('/shifts/bulk', { shifts: shifts.map(buildShift), ...fields }),
    postCopyWeek: (fields) =>
      postWithClientId('/shifts/copy-week', {
        sourceWeekStart: '2026-01-05',
        targetWeekStart: '2026-01-12',
        ...fields,
      }),
    async listShifts(query) {
      const { body } = await staff.get('/shifts', { from: '2026-01-01', to: '2026-12-31', ...query });
      return body.items;
    },
  };
}
