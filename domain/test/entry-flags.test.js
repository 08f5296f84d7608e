import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addUploadFlags } from '../src/entry-flags.js';
import { addMilliseconds, MINUTE_MS } from '../src/time.js';
import { buildTimeEntry } from './builders.js';

const RECEIVED_AT = '2027-01-08T12:00:00Z';

function offsetByMinutes(minuteCount) {
  return addMilliseconds(RECEIVED_AT, minuteCount * MINUTE_MS);
}

const UPLOAD_CASES = [
  {
    description: 'a device that is exactly 5 minutes slow',
    fields: { occurredAt: offsetByMinutes(-5), sentAt: offsetByMinutes(-5) },
    expectedFlags: [],
  },
  {
    description: 'a device that is 6 minutes fast',
    fields: { occurredAt: offsetByMinutes(4), sentAt: offsetByMinutes(6) },
    expectedFlags: ['clock_skew'],
  },
  {
    description: 'an action 6 minutes in the future',
    fields: { occurredAt: offsetByMinutes(6) },
    expectedFlags: ['clock_skew'],
  },
  {
    description: 'an action an hour before lastServerTime',
    fields: { occurredAt: offsetByMinutes(-120), lastServerTime: offsetByMinutes(-60) },
    expectedFlags: ['clock_skew', 'recorded_offline'],
  },
  {
    description: 'a self-reported end before lastServerTime',
    fields: { occurredAt: offsetByMinutes(-900), lastServerTime: RECEIVED_AT, isSelfReported: true },
    expectedFlags: [],
  },
];

for (const { description, fields, expectedFlags } of UPLOAD_CASES) {
  test(`${description} adds ${expectedFlags.join(' and ') || 'no upload flag'}`, () => {
    const clockAction = { occurredAt: RECEIVED_AT, sentAt: RECEIVED_AT, ...fields };

    const entry = addUploadFlags(buildTimeEntry(), clockAction, RECEIVED_AT);

    assert.deepEqual(entry.flags, expectedFlags);
  });
}
