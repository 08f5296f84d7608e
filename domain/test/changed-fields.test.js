import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pickChangedFields } from '../src/changed-fields.js';

test('a nested value with its keys in another order counts as unchanged', () => {
  const savedShift = { note: null, breaks: [{ minutes: 30, startsAt: '2027-01-08T11:00:00.000Z' }] };
  const fields = { note: 'Inventory', breaks: [{ startsAt: '2027-01-08T11:00:00.000Z', minutes: 30 }] };

  assert.deepEqual(pickChangedFields(savedShift, fields), { note: 'Inventory' });
});
