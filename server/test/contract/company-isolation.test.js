import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertMembership } from '../../../dev/fixtures/accounts.js';
import { postClockAction } from '../support/clock-actions.js';
import { startTestServer } from '../support/test-server.js';
import { assertResponseDocumented } from './support/documented-responses.js';
import { listRequestFields } from './support/request-mutations.js';
import { sendRouteRequest } from './support/route-requests.js';
import { createScenario } from './support/scenario.js';
import { ROUTE_CASES } from './support/valid-requests.js';

const server = await startTestServer();
const ownScenario = await createScenario(server);
const { member: otherAdmin, ...otherValues } = await createScenario(server);
const admin = ownScenario.member;
const idNames = Object.keys(otherValues).filter((name) => /(Id|Key)$/.test(name));

// With a membership in both companies, only X-Company-Id separates their data.
await insertMembership(server.pool, { id: otherValues.companyId }, admin, { role: 'admin' });

/** Returns a hash of every row of every table. */
async function hashDatabase() {
  const { rows } = await server.pool.query(
    `SELECT md5(schema_to_xml('public', true, false, '')::text) AS hash`,
  );
  return rows[0].hash;
}

function listLeakedNames({ text = '' }) {
  return Object.keys(otherValues).filter((name) => text.includes(otherValues[name]));
}

/** Returns one request per ID in the route's valid request, with that ID replaced by the other company's. */
function listForeignIdCases({ route, buildRequest }) {
  return listRequestFields(buildRequest(ownScenario)).flatMap(({ path, value }) =>
    idNames
      .filter((name) => ownScenario[name] === value)
      .map((name) => ({
        route,
        field: path.join('.'),
        isFilter: path[0] === 'query',
        request: buildRequest({ ...ownScenario, [name]: otherValues[name] }),
      })),
  );
}

const foreignIdCases = ROUTE_CASES.flatMap(listForeignIdCases);

for (const { route, field, request } of foreignIdCases.filter(({ isFilter }) => !isFilter)) {
  test(`${route} with another company's ${field} gets 404 and changes nothing`, async () => {
    const initialHash = await hashDatabase();

    const response = await sendRouteRequest(admin, route, request);

    assert.equal(response.status, 404);
    assertResponseDocumented(route, response);
    assert.equal(await hashDatabase(), initialHash);
  });
}

for (const { route, field, request } of foreignIdCases.filter(({ isFilter }) => isFilter)) {
  test(`${route} with another company's ${field} is empty`, async () => {
    const response = await sendRouteRequest(admin, route, request);

    assert.deepEqual(response.body.items, []);
    assert.deepEqual(listLeakedNames(response), []);
  });
}

for (const { route, buildRequest } of ROUTE_CASES.filter(
  ({ isWrite, minimumRole }) => !isWrite && minimumRole !== 'user',
)) {
  test(`${route} returns nothing of another company`, async () => {
    const unfilteredRequest = buildRequest({ ...ownScenario, userId: undefined });

    const response = await sendRouteRequest(admin, route, unfilteredRequest);

    assert.equal(response.status, 200);
    assert.deepEqual(listLeakedNames(response), []);
  });
}

test("a clock action with another company's tagUid gets 422 and changes nothing", async () => {
  const initialHash = await hashDatabase();

  const response = await postClockAction(admin, 'clock_in', { tagUid: otherValues.tagUid });

  assert.equal(response.status, 422);
  assert.equal(await hashDatabase(), initialHash);
});

test("a clock action with another company's entryClientId leaves that entry open", async () => {
  const { body: otherEntry } = await postClockAction(otherAdmin, 'clock_in');

  const response = await postClockAction(admin, 'clock_out', { entryClientId: otherEntry.clientId });

  assert.equal(response.body.code, 'entry_not_open');
  assert.deepEqual((await otherAdmin.get('/clock')).body.openEntry, otherEntry);
});
