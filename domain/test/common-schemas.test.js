import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { instantSchema } from '../src/schemas/common.js';
import { copyWeekSchema } from '../src/schemas/shifts.js';

test('an instant with an offset is converted to UTC', () => {
  assert.equal(instantSchema.parse('2027-01-08T08:00:00+01:00'), '2027-01-08T07:00:00.000Z');
});

test('an instant whose UTC year is unsupported is rejected, so every stored instant is a valid input', () => {
  assert.equal(instantSchema.safeParse('2000-01-01T00:30:00+01:00').success, false);
});

test('a week start in the year 0000 gives only the issue about its year', () => {
  const fields = { clientId: randomUUID(), sourceWeekStart: '2027-01-04', targetWeekStart: '0000-01-01' };

  const { error } = copyWeekSchema.safeParse(fields);

  assert.deepEqual(
    error.issues.map(({ message }) => message),
    ['Year must be between 2000 and 2099'],
  );
});
