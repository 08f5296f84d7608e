import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { insertCompany } from '../../../dev/fixtures/accounts.js';
import { PRODUCTION_ENTRY_POINT, startServerProcess } from '../../../dev/server-process.js';
import { TIME_ENTRY_COLUMNS } from '../../src/time-entries/queries.js';
import { buildClockAction } from '../support/clock-actions.js';
import { countCompanyRows } from '../support/row-counts.js';
import { startTestServer } from '../support/test-server.js';

const MEMBER_COUNT = 12;
const ENTRIES_PER_MEMBER = 12;
const ACTIONS_AFTER_CLOCK_IN = ['start_break', 'end_break', 'clock_out'];
const MAX_ATTEMPT_COUNT = 50;
const RETRY_DELAY_MS = 20;
const APPLICATION_NAME = 'instance_under_test';

const { pool, environment, createMember } = await startTestServer();
const company = await insertCompany(pool);
const instanceEnvironment = { ...environment, PGAPPNAME: APPLICATION_NAME };
const killedInstance = await startServerProcess(PRODUCTION_ENTRY_POINT, instanceEnvironment);
const survivingInstance = await startServerProcess(PRODUCTION_ENTRY_POINT, instanceEnvironment);
const instanceUrls = [killedInstance.url, survivingInstance.url];

function terminateConnections() {
  return pool.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [APPLICATION_NAME],
  );
}

const faultByAcknowledgedCount = new Map([
  [100, terminateConnections],
  [200, () => killedInstance.stopServer('SIGKILL')],
  [300, terminateConnections],
  [400, terminateConnections],
]);
let acknowledgedCount = 0;

/** Returns the entry, or null when the instance is down or answers with an error. */
async function tryPostAction(url, member, clockAction) {
  const headers = {
    Authorization: `Bearer ${member.accessToken}`,
    'X-Company-Id': member.companyId,
    'Content-Type': 'application/json',
  };
  try {
    const response = await fetch(`${url}/time-entries`, {
      method: 'POST',
      headers,
      body: JSON.stringify(clockAction),
    });
    const body = await response.json();
    return response.ok ? body : null;
  } catch {
    return null;
  }
}

/** Alternates between the instances, as the app's retries behind a load balancer do. */
async function postUntilAcknowledged(member, clockAction) {
  const firstInstanceIndex = acknowledgedCount;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const entry = await tryPostAction(instanceUrls[(firstInstanceIndex + attempt) % 2], member, clockAction);
    if (entry) {
      acknowledgedCount += 1;
      await faultByAcknowledgedCount.get(acknowledgedCount)?.();
      return entry;
    }
    await waitForTimeout(RETRY_DELAY_MS);
  }
  throw new Error(`${clockAction.action} was not acknowledged after ${MAX_ATTEMPT_COUNT} attempts`);
}

async function recordEntries(member) {
  const closedEntries = [];
  while (closedEntries.length < ENTRIES_PER_MEMBER) {
    let entry = await postUntilAcknowledged(member, buildClockAction('clock_in'));
    for (const action of ACTIONS_AFTER_CLOCK_IN) {
      entry = await postUntilAcknowledged(
        member,
        buildClockAction(action, { entryClientId: entry.clientId }),
      );
    }
    closedEntries.push(entry);
  }
  return closedEntries;
}

test('with one instance killed and connections terminated, each acknowledged action is stored once', async (context) => {
  context.after(() => Promise.all([killedInstance.stopServer(), survivingInstance.stopServer()]));
  const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => createMember(company)));

  const acknowledgedEntries = (await Promise.all(members.map(recordEntries))).flat();

  const { rows: storedEntries } = await pool.query(`SELECT ${TIME_ENTRY_COLUMNS} FROM time_entries`);
  assert.deepEqual(new Set(storedEntries), new Set(acknowledgedEntries));
  assert.equal(await countCompanyRows(pool, 'clock_conflicts', company.id), 0);
});
