import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createMailerFake } from '../../../dev/fakes/mailer-fake.js';
import { getBerlinInstant, WORK_DATE } from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';
import { assertResponseDocumented, OPERATION_BY_ROUTE } from './support/documented-responses.js';
import { applyMutation, createMutationsArbitrary, listRequestFields } from './support/request-mutations.js';
import { sendRouteRequest } from './support/route-requests.js';
import { createScenario } from './support/scenario.js';
import { ROUTE_CASES } from './support/valid-requests.js';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.REQUEST_SEED ?? 1),
  numRuns: Number(process.env.REQUESTS_PER_ROUTE ?? 30),
};
// As many empty objects as fit in a 1 MB body.
const OVERSIZED_LIST = Array(340_000).fill({});

const server = await startTestServer({ mailer: createMailerFake() });
const sampleScenario = await createScenario(server);

// The sort values of all lists. Each route reads its own and ignores the others.
const CURSOR_VALUES = {
  id: sampleScenario.entryId,
  userId: sampleScenario.userId,
  name: 'Bar',
  label: 'Bar',
  displayName: 'Anna',
  email: 'anna@example.com',
  workDate: WORK_DATE,
  clockInAt: getBerlinInstant('12:00'),
  startsAt: getBerlinInstant('12:00'),
  occurredAt: getBerlinInstant('12:00'),
  createdAt: getBerlinInstant('12:00'),
};

/** The cursor stays an object until encodeCursor, so mutations also replace the values inside it. */
function addCursor(route, request) {
  const isPaged = OPERATION_BY_ROUTE[route].query?.shape.cursor;
  return isPaged ? applyMutation(request, { path: ['query', 'cursor'], value: CURSOR_VALUES }) : request;
}

function encodeCursor(request) {
  if (typeof request.query?.cursor !== 'object') {
    return request;
  }
  const value = Buffer.from(JSON.stringify(request.query.cursor)).toString('base64url');
  return applyMutation(request, { path: ['query', 'cursor'], value });
}

const casesWithInput = ROUTE_CASES.filter(
  ({ buildRequest }) => listRequestFields(buildRequest(sampleScenario)).length > 0,
);

for (const { route, buildRequest, isWrite } of casesWithInput) {
  test(`${route} answers every mutated request as documented, never with 500`, async () => {
    let scenario = await createScenario(server);
    const buildValidRequest = () => addCursor(route, buildRequest(scenario));

    const property = fc.asyncProperty(createMutationsArbitrary(buildValidRequest()), async (mutations) => {
      const request = encodeCursor(mutations.reduce(applyMutation, buildValidRequest()));

      const response = await sendRouteRequest(scenario.member, route, request);

      // After a successful write, the valid request could fail as a duplicate before reaching the SQL.
      if (isWrite && response.ok) {
        scenario = await createScenario(server);
      }
      assert.notEqual(response.status, 500);
      assertResponseDocumented(route, response);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
}

for (const { route, buildRequest } of casesWithInput) {
  const validRequest = buildRequest(sampleScenario);
  for (const { path } of listRequestFields(validRequest).filter(({ value }) => Array.isArray(value))) {
    test(`${route} with an oversized ${path.join('.')} of invalid items gets 400`, async () => {
      const request = applyMutation(validRequest, { path, value: OVERSIZED_LIST });

      const response = await sendRouteRequest(sampleScenario.member, route, request);

      assert.equal(response.status, 400);
    });
  }
}
