import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import * as fc from 'fast-check';
import { getWeekRange } from '../src/calendar.js';
import { getWallClock, getZonedTime, toInstant } from '../src/time.js';
import { BERLIN } from './builders.js';

const TIME_ZONES = [
  'UTC',
  BERLIN,
  'Europe/Kyiv',
  'America/Santiago',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
];

for (const hostTimeZone of TIME_ZONES) {
  describe(`with TZ=${hostTimeZone}`, () => {
    before(() => {
      process.env.TZ = hostTimeZone;
    });

    test("a London time inside Berlin's skipped hour is formatted correctly", () => {
      assert.equal(getZonedTime('2027-03-28T01:30:00Z', 'Europe/London'), '02:30');
    });

    test('an ambiguous wall-clock time gives the earlier instant', () => {
      assert.equal(toInstant('2027-10-31', '02:30', BERLIN), '2027-10-31T00:30:00.000Z');
    });

    test('a skipped wall-clock time moves forward by the gap', () => {
      assert.equal(toInstant('2027-03-28', '02:30', BERLIN), '2027-03-28T01:30:00.000Z');
    });

    test('Sunday 3 January is in the week of Monday 28 December', () => {
      assert.deepEqual(getWeekRange('2027-01-03'), { from: '2026-12-28', to: '2027-01-03' });
    });

    test('an existing wall-clock time survives a round trip through toInstant', () => {
      const instants = fc.date({
        min: new Date('2027-03-26'),
        max: new Date('2027-04-06'),
        noInvalidDate: true,
      });
      const property = fc.property(instants, fc.constantFrom(...TIME_ZONES), (instant, timeZone) => {
        const { date, time } = getWallClock(instant, timeZone);

        assert.deepEqual(getWallClock(toInstant(date, time, timeZone), timeZone), { date, time });
      });

      fc.assert(property, { seed: 2027, numRuns: 500 });
    });
  });
}
