import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import express from 'express';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { sendCsv } from '../../src/exports/csv-response.js';
import { generateEntries } from '../../src/exports/service.js';
import { buildTimes, patchEntry } from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const LARGE_ROW = 'x'.repeat(100_000);

const { pool, createTeam } = await startTestServer();

/** Serves the stream `rows` as a CSV file of one column. `exchange` gets the `response` and the `result`. */
async function startCsvServer(testContext, rows) {
  const exchange = {};
  const file = { fileNameKey: 'entries', columns: { name: (row) => row }, rows, range: YEAR, locale: 'en' };
  const httpServer = express()
    .get('/', (request, response) => {
      exchange.response = response;
      exchange.result = sendCsv(response, file).catch((error) => error);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  testContext.after(() => httpServer.close().closeAllConnections());
  const { port } = httpServer.address();
  return { port, url: `http://127.0.0.1:${port}`, exchange };
}

function createEndlessRows() {
  return new Readable({
    objectMode: true,
    read() {
      setImmediate(() => this.push(LARGE_ROW));
    },
  });
}

function createUnfinishedRows() {
  const rows = new Readable({ objectMode: true, read() {} });
  rows.push('Anna Neumann');
  return rows;
}

/** Returns a generator of three members' entries that has yielded the first one, and that entry. */
async function startEntryGenerator() {
  const { staff, manager, admin } = await createTeam();
  const members = [staff, admin, manager];
  const [firstEntry] = await Promise.all(
    members.map((member) => insertTimeEntry(pool, member, buildTimes('08:00', '09:00'))),
  );
  const generator = generateEntries(pool, manager, members, YEAR);
  await generator.next();
  return { generator, firstEntry, manager };
}

test('a paused export holds no database connection', async () => {
  await startEntryGenerator();

  assert.equal(pool.idleCount, pool.totalCount);
});

test('an entry that is moved to a later date during the export is not repeated', async () => {
  const { generator, firstEntry, manager } = await startEntryGenerator();

  await patchEntry(manager, firstEntry, buildTimes('08:00', '09:00', '2026-01-20')).expect(200);

  const remainingEntries = await Readable.from(generator).toArray();
  assert.deepEqual(
    remainingEntries.map((entry) => entry.displayName),
    ['Katrin Schröder', 'Marta Wagner'],
  );
});

test('a client that stops reading pauses the source of rows', async (testContext) => {
  const rows = createEndlessRows();
  const { url, exchange } = await startCsvServer(testContext, rows);

  const response = await fetch(url);
  await waitUntil(() => rows.readableLength >= rows.readableHighWaterMark);

  assert.ok(exchange.response.writableLength < 3 * LARGE_ROW.length);
  await response.body.cancel();
});

test('an aborted download closes the source of rows without an error', async (testContext) => {
  const rows = createEndlessRows();
  const { url, exchange } = await startCsvServer(testContext, rows);
  const response = await fetch(url);

  await response.body.cancel();

  assert.equal(await exchange.result, undefined);
  await waitForImmediate();
  assert.equal(rows.destroyed, true);
});

test('a failure after the first row fails the download and is reported', async (testContext) => {
  const rows = createUnfinishedRows();
  const { url, exchange } = await startCsvServer(testContext, rows);
  const response = await fetch(url);

  rows.destroy(new Error('Query failed'));

  await assert.rejects(response.text());
  assert.equal((await exchange.result).message, 'Query failed');
});

test('a failure after the first row resets an HTTP/1.0 connection', async (testContext) => {
  const rows = createUnfinishedRows();
  const { port } = await startCsvServer(testContext, rows);
  const socket = connect(port, '127.0.0.1');
  socket.write('GET / HTTP/1.0\r\n\r\n');
  await once(socket, 'data');

  rows.destroy(new Error('Query failed'));

  await assert.rejects(once(socket, 'end'), { code: 'ECONNRESET' });
});
