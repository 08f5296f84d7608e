import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import express from 'express';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { sendCsv } from '../../src/exports/csv-response.js';
import { createSerialDatabase } from '../../src/exports/serial-database.js';
import { generateEntryBatches } from '../../src/exports/service.js';
import { buildTimes, patchEntry } from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const LARGE_ROW = 'x'.repeat(100_000);

const { pool, createTeam } = await startTestServer();

/** Serves the stream `batches` as a CSV file of one column. `exchange` gets the `response` and the `result`. */
async function startCsvServer(testContext, batches) {
  const exchange = {};
  const file = {
    fileNameKey: 'entries',
    columns: { name: (row) => row },
    batches,
    range: YEAR,
    locale: 'en',
  };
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

function createEndlessBatches() {
  return new Readable({
    objectMode: true,
    read() {
      setImmediate(() => this.push([LARGE_ROW]));
    },
  });
}

function createUnfinishedBatches() {
  const batches = new Readable({ objectMode: true, read() {} });
  batches.push(['Anna Neumann']);
  return batches;
}

/** Returns a generator of three members' entries that has yielded `firstBatch`, which includes `firstEntry`. */
async function startEntryGenerator() {
  const { staff, manager, admin } = await createTeam();
  const members = [staff, admin, manager];
  const [firstEntry] = await Promise.all(
    members.map((member) => insertTimeEntry(pool, member, buildTimes('08:00', '09:00'))),
  );
  const generator = generateEntryBatches(pool, manager.companyId, members, YEAR);
  const { value: firstBatch } = await generator.next();
  return { generator, firstBatch, firstEntry, manager };
}

test('a paused export holds no database connection', async () => {
  await startEntryGenerator();

  assert.equal(pool.idleCount, pool.totalCount);
});

test('concurrent export queries use one connection at a time', async () => {
  const database = createSerialDatabase(pool);
  const busyCounts = [];
  const recordBusyCount = () => busyCounts.push(pool.totalCount - pool.idleCount);
  pool.on('acquire', recordBusyCount);

  await Promise.all([1, 2, 3].map(() => database.query('SELECT 1')));

  pool.off('acquire', recordBusyCount);
  assert.deepEqual(busyCounts, [1, 1, 1]);
});

test('a failed export query does not fail the next one', async () => {
  const database = createSerialDatabase(pool);

  const results = await Promise.allSettled([database.query('SELECT 1 / 0'), database.query('SELECT 1')]);

  assert.deepEqual(
    results.map((result) => result.status),
    ['rejected', 'fulfilled'],
  );
});

test('an entry that is moved to a later date during the export is not repeated', async () => {
  const { generator, firstBatch, firstEntry, manager } = await startEntryGenerator();

  await patchEntry(manager, firstEntry, buildTimes('08:00', '09:00', '2026-01-20')).expect(200);

  const remainingBatches = await Readable.from(generator).toArray();
  assert.deepEqual(
    [firstBatch, ...remainingBatches].flat().map((entry) => entry.displayName),
    ['Anna Neumann', 'Katrin Schröder', 'Marta Wagner'],
  );
});

test('a client that stops reading pauses the source of batches', async (testContext) => {
  const batches = createEndlessBatches();
  const { url, exchange } = await startCsvServer(testContext, batches);

  const response = await fetch(url);
  await waitUntil(() => batches.readableLength >= batches.readableHighWaterMark);

  assert.ok(exchange.response.writableLength < 3 * LARGE_ROW.length);
  await response.body.cancel();
});

test('an aborted download closes the source of batches without an error', async (testContext) => {
  const batches = createEndlessBatches();
  const { url, exchange } = await startCsvServer(testContext, batches);
  const response = await fetch(url);

  await response.body.cancel();

  assert.equal(await exchange.result, undefined);
  await waitForImmediate();
  assert.equal(batches.destroyed, true);
});

test('a failure after the first row fails the download and is reported', async (testContext) => {
  const batches = createUnfinishedBatches();
  const { url, exchange } = await startCsvServer(testContext, batches);
  const response = await fetch(url);

  batches.destroy(new Error('Query failed'));

  await assert.rejects(response.text());
  assert.equal((await exchange.result).message, 'Query failed');
});

test('a failure after the first row resets an HTTP/1.0 connection', async (testContext) => {
  const batches = createUnfinishedBatches();
  const { port } = await startCsvServer(testContext, batches);
  const socket = connect(port, '127.0.0.1');
  socket.write('GET / HTTP/1.0\r\n\r\n');
  await once(socket, 'data');

  batches.destroy(new Error('Query failed'));

  await assert.rejects(once(socket, 'end'), { code: 'ECONNRESET' });
});
