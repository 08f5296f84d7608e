import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { describeIssue } from '../src/schemas/issues.js';
import { copyWeekSchema, createShiftFormSchema, shiftSchema } from '../src/schemas/shifts.js';

const REFERENCES = { userId: randomUUID(), locationId: randomUUID() };
const SHIFT = { ...REFERENCES, startsAt: '2027-01-08T08:00:00Z', endsAt: '2027-01-08T16:00:00Z' };
const FORM_VALUES = {
  ...REFERENCES,
  date: '2027-01-08',
  startTime: '08:00',
  endTime: '16:00',
  breaks: [],
  note: '',
};
const formSchema = createShiftFormSchema('Europe/Berlin');

function buildBreak(time, minutes) {
  return { startsAt: `2027-01-08T${time}:00.000Z`, minutes };
}

function listIssues(schema, value) {
  return schema
    .safeParse(value)
    .error.issues.map((issue) => `${issue.path.join('.')}: ${describeIssue(issue).code}`);
}

const INVALID_SHIFT_CASES = [
  {
    name: 'an end equal to the start',
    fields: { endsAt: SHIFT.startsAt },
    expected: 'endsAt: end_not_after_start',
  },
  {
    name: 'more than 24 hours',
    fields: { endsAt: '2027-01-09T08:01:00Z' },
    expected: 'endsAt: shift_too_long',
  },
  {
    name: 'a break before the start',
    fields: { breaks: [buildBreak('07:59', 30)] },
    expected: 'breaks.0.startsAt: break_outside_shift',
  },
  {
    name: 'a break past the end',
    fields: { breaks: [buildBreak('15:31', 30)] },
    expected: 'breaks.0.startsAt: break_outside_shift',
  },
  {
    name: 'overlapping breaks',
    fields: { breaks: [buildBreak('12:29', 10), buildBreak('12:00', 30)] },
    expected: 'breaks.1.startsAt: break_overlap',
  },
  {
    name: 'a break beyond the range of Date',
    fields: { breaks: [buildBreak('12:00', 1e15)] },
    expected: 'breaks.0.minutes: invalid',
  },
  { name: 'a NUL character in the note', fields: { note: 'a\0b' }, expected: 'note: invalid_characters' },
];

for (const { name, fields, expected } of INVALID_SHIFT_CASES) {
  test(`a shift with ${name} is rejected`, () => {
    assert.deepEqual(listIssues(shiftSchema, { ...SHIFT, ...fields }), [expected]);
  });
}

test('breaks are sorted by start', () => {
  const { breaks } = shiftSchema.parse({
    ...SHIFT,
    breaks: [buildBreak('15:30', 30), buildBreak('08:00', 15)],
  });

  assert.deepEqual(breaks, [buildBreak('08:00', 15), buildBreak('15:30', 30)]);
});

test('a copied week must start on a Monday', () => {
  const request = { clientId: randomUUID(), sourceWeekStart: '2027-01-03', targetWeekStart: '2027-01-11' };

  assert.deepEqual(listIssues(copyWeekSchema, request), ['sourceWeekStart: not_monday']);
});

test('the form reports a 25-hour shift at its end time', () => {
  const values = { ...FORM_VALUES, date: '2027-10-30', endTime: '08:00' };

  assert.deepEqual(listIssues(formSchema, values), ['endTime: shift_too_long']);
});

test('the form accepts break minutes with surrounding spaces', () => {
  const { breaks } = formSchema.parse({ ...FORM_VALUES, breaks: [{ startTime: '12:00', minutes: ' 30 ' }] });

  assert.deepEqual(breaks, [buildBreak('11:00', 30)]);
});

for (const minutes of ['', '0', '7,5', 'half']) {
  test(`the form rejects "${minutes}" as break minutes`, () => {
    const values = { ...FORM_VALUES, breaks: [{ startTime: '12:00', minutes }] };

    assert.deepEqual(listIssues(formSchema, values), ['breaks.0.minutes: invalid_break_minutes']);
  });
}
