import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { getMonthRange } from '@dutytap/domain/calendar';
import { groupEntriesByDay, groupEntriesByShift, sumEntries } from '@dutytap/domain/hours';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@dutytap/domain/time';
import { insertLocation, insertShift } from '../../../dev/fixtures/time-tracking.js';
import { patchEntry, postEntry } from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';

const SEED = 20270108;
const RUN_COUNT = 16;
const PAGE_SIZE = 4;

// Each period starts shortly before a daylight-saving change and a month boundary.
const PERIODS = [
  { timezone: 'Europe/Berlin', start: '2026-03-28T12:00:00Z', months: ['2026-03', '2026-04'] },
  { timezone: 'Europe/Warsaw', start: '2021-10-30T12:00:00Z', months: ['2021-10', '2021-11'] },
  { timezone: 'America/New_York', start: '2025-10-31T12:00:00Z', months: ['2025-10', '2025-11'] },
  { timezone: 'Australia/Lord_Howe', start: '2023-09-30T00:00:00Z', months: ['2023-09', '2023-10'] },
];

const entryPlansArbitrary = fc.array(
  fc.record({
    gapMinutes: fc.integer({ min: 1, max: 900 }),
    workedMinutes: fc.integer({ min: 2, max: 900 }),
    breakMinutes: fc.nat(90),
    startSeconds: fc.nat(59),
    endSeconds: fc.nat(59),
    hasShift: fc.boolean(),
    isVoided: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 7, maxLength: 10 },
);

const { pool, createTeam } = await startTestServer();

function sumWorkedMinutes(rows) {
  return rows.reduce((total, row) => total + row.workedMinutes, 0);
}

/** Adds consecutive entries through the API. Returns `{ month, workedMinutes }` for each one that counts. */
async function addEntries({ manager, member, location }, { start, timezone }, entryPlans) {
  const expectedEntries = [];
  let elapsedMinutes = 0;
  const getInstant = (minutes, seconds = 0) =>
    addMilliseconds(start, (elapsedMinutes + minutes) * MINUTE_MS + seconds * SECOND_MS);

  for (const plan of entryPlans) {
    const { workedMinutes, breakMinutes } = plan;
    elapsedMinutes += plan.gapMinutes;
    const clockInAt = getInstant(0, plan.startSeconds);
    const clockOutAt = getInstant(workedMinutes + breakMinutes, plan.endSeconds);
    const breaks = [{ startAt: getInstant(1), endAt: getInstant(1 + breakMinutes, plan.endSeconds) }];
    elapsedMinutes += workedMinutes + breakMinutes;

    if (plan.hasShift) {
      await insertShift(pool, member, location, { startsAt: clockInAt, endsAt: clockOutAt });
    }
    const { body: entry } = await postEntry(manager, member, { clockInAt, clockOutAt, breaks }).expect(201);
    if (plan.isVoided) {
      await patchEntry(manager, entry, { isVoided: true }).expect(200);
    } else {
      const month = new Date(clockInAt).toLocaleDateString('sv-SE', { timeZone: timezone }).slice(0, 7);
      expectedEntries.push({ month, workedMinutes });
    }
  }
  return expectedEntries;
}

async function fetchAllItems(member, path, query) {
  const { items, nextCursor } = (await member.get(path, { ...query, limit: PAGE_SIZE })).body;
  return nextCursor
    ? [...items, ...(await fetchAllItems(member, path, { ...query, cursor: nextCursor }))]
    : items;
}

/** Returns the minutes of `range` by every way of adding them up, on the server and in the app. */
async function fetchTotalsByView(member, pathPrefix, range) {
  const fetchReport = async (query) => (await member.get(`${pathPrefix}/hours`, query)).body;
  const report = await fetchReport(range);
  const dayReports = await Promise.all(report.days.map(({ date }) => fetchReport({ from: date, to: date })));
  const shiftTotals = await fetchAllItems(member, `${pathPrefix}/hours`, { ...range, groupBy: 'shift' });
  const entries = await fetchAllItems(member, `${pathPrefix}/time-entries`, range);
  return {
    serverMonth: report.workedMinutes,
    serverDays: sumWorkedMinutes(dayReports),
    serverShifts: sumWorkedMinutes(shiftTotals),
    serverMembers: sumWorkedMinutes(report.members),
    appMonth: sumEntries(entries).workedMinutes,
    appDays: sumWorkedMinutes(groupEntriesByDay(entries)),
    appShifts: sumWorkedMinutes(groupEntriesByShift(entries)),
  };
}

async function assertTotalsAgree(member, pathPrefix, month, expectedEntries) {
  const expectedMinutes = sumWorkedMinutes(expectedEntries.filter((entry) => entry.month === month));
  const totalsByView = await fetchTotalsByView(member, pathPrefix, getMonthRange(`${month}-01`));
  for (const [view, minutes] of Object.entries(totalsByView)) {
    assert.equal(minutes, expectedMinutes, `${view} of ${month} is ${minutes}, expected ${expectedMinutes}`);
  }
}

test('Day, Month, Shift and Team totals agree across daylight-saving changes and month boundaries', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...PERIODS),
    entryPlansArbitrary,
    entryPlansArbitrary,
    async (period, staffPlans, adminPlans) => {
      const { company, staff, manager, admin } = await createTeam({ timezone: period.timezone });
      const location = await insertLocation(pool, company);

      const staffEntries = await addEntries({ manager, member: staff, location }, period, staffPlans);
      const adminEntries = await addEntries({ manager, member: admin, location }, period, adminPlans);

      for (const month of period.months) {
        await assertTotalsAgree(staff, '', month, staffEntries);
        await assertTotalsAgree(manager, '/team', month, [...staffEntries, ...adminEntries]);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
});
