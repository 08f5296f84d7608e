import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildClockAction } from '../support/clock-actions.js';
import { startTestServer } from '../support/test-server.js';

const { createTeam } = await startTestServer();
const { staff } = await createTeam();

function assertInvalidField(response, expectedField) {
  assert.equal(response.status, 400);
  assert.equal(response.body.code, 'validation_failed');
  assert.equal(response.body.details[0].field, expectedField);
}

const INVALID_CLOCK_ACTIONS = [
  { description: 'an unknown action', overrides: { action: 'pause' }, field: 'action' },
  { description: 'a clientId that is not a UUID', overrides: { clientId: '1' }, field: 'clientId' },
  {
    description: 'no entryClientId on clock_out',
    overrides: { action: 'clock_out' },
    field: 'entryClientId',
  },
  {
    description: 'a time without an offset',
    overrides: { occurredAt: '2027-01-08T08:00:00' },
    field: 'occurredAt',
  },
  {
    description: 'a nonexistent date',
    overrides: { occurredAt: '2027-02-30T08:00:00Z' },
    field: 'occurredAt',
  },
  { description: 'the year 0000', overrides: { sentAt: '0000-01-01T00:00:00Z' }, field: 'sentAt' },
  { description: 'a NUL in tagUid', overrides: { tagUid: '04A2\u00003B1C' }, field: 'tagUid' },
];

for (const { description, overrides, field } of INVALID_CLOCK_ACTIONS) {
  test(`a clock action with ${description} gets a 400 that names ${field}`, async () => {
    assertInvalidField(await staff.post('/time-entries', buildClockAction('clock_in', overrides)), field);
  });
}

const INVALID_LIST_QUERIES = [
  { description: 'a German date format', overrides: { from: '01.01.2027' }, field: 'from' },
  { description: 'a reversed range', overrides: { to: '2026-12-31' }, field: 'to' },
  { description: 'a range of 367 days', overrides: { to: '2028-01-03' }, field: 'to' },
  { description: 'a limit of 501', overrides: { limit: 501 }, field: 'limit' },
  { description: 'an invented cursor', overrides: { cursor: 'page-2' }, field: 'cursor' },
];

for (const { description, overrides, field } of INVALID_LIST_QUERIES) {
  test(`a list request with ${description} gets a 400 that names ${field}`, async () => {
    const query = { from: '2027-01-01', to: '2027-01-31', ...overrides };

    assertInvalidField(await staff.get('/time-entries', query), field);
  });
}

test('malformed JSON gets a 400 that names the body', async () => {
  assertInvalidField(await staff.post('/time-entries').type('json').send('{"action":'), 'body');
});

test('a missing body gets a 400 that names the body', async () => {
  assertInvalidField(await staff.post('/time-entries'), 'body');
});

test('a JSON body above 1 MB gets 413', async () => {
  const { status, body } = await staff.post('/time-entries', { padding: 'x'.repeat(1024 * 1024) });

  assert.equal(status, 413);
  assert.equal(body.code, 'payload_too_large');
});

test('an unknown route gets a JSON 404', async () => {
  const { status, body } = await staff.get('/unknown');

  assert.equal(status, 404);
  assert.equal(body.code, 'not_found');
});
