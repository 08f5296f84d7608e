import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMailerFake } from '../../../dev/fakes/mailer-fake.js';
import { insertCompany, updateMembership } from '../../../dev/fixtures/accounts.js';
import { startTestServer } from '../support/test-server.js';
import { assertResponseDocumented } from './support/documented-responses.js';
import { listRegisteredRoutes } from './support/registered-routes.js';
import { sendRouteRequest } from './support/route-requests.js';
import { createScenario } from './support/scenario.js';
import { ROUTE_CASES } from './support/valid-requests.js';

const SUCCESS = 'success';
const UNAUTHORIZED = '401 unauthorized';
const FORBIDDEN = '403 forbidden';
const NO_ACCESS = '403 no_access';

// By caller, then by the route's minimum role.
const EXPECTED_OUTCOMES = {
  anonymous: {
    none: SUCCESS,
    user: UNAUTHORIZED,
    staff: UNAUTHORIZED,
    manager: UNAUTHORIZED,
    admin: UNAUTHORIZED,
  },
  staff: { none: SUCCESS, user: SUCCESS, staff: SUCCESS, manager: FORBIDDEN, admin: FORBIDDEN },
  manager: { none: SUCCESS, user: SUCCESS, staff: SUCCESS, manager: SUCCESS, admin: FORBIDDEN },
  admin: { none: SUCCESS, user: SUCCESS, staff: SUCCESS, manager: SUCCESS, admin: SUCCESS },
  deactivated: { none: SUCCESS, user: SUCCESS, staff: NO_ACCESS, manager: NO_ACCESS, admin: NO_ACCESS },
  'other-company': { none: SUCCESS, user: SUCCESS, staff: NO_ACCESS, manager: NO_ACCESS, admin: NO_ACCESS },
};

const server = await startTestServer({ mailer: createMailerFake() });
const otherCompanyAdmin = await server.createMember(await insertCompany(server.pool), { role: 'admin' });

/** Returns a new `scenario` and the `caller` of `callerType` who sends requests to its company. */
async function createCallerContext(callerType) {
  switch (callerType) {
    case 'anonymous':
      return { scenario: await createScenario(server), caller: server.anonymous };
    case 'other-company':
      return { scenario: await createScenario(server), caller: otherCompanyAdmin };
    case 'deactivated': {
      const context = await createCallerContext('admin');
      await updateMembership(server.pool, context.caller, { active: false });
      return context;
    }
    default: {
      const scenario = await createScenario(server, callerType);
      return { scenario, caller: scenario.member };
    }
  }
}

function describeOutcome({ ok, status, body }) {
  return ok ? SUCCESS : `${status} ${body.code}`;
}

test('every registered route has a case', () => {
  assert.deepEqual(ROUTE_CASES.map(({ route }) => route).sort(), listRegisteredRoutes(server.app));
});

for (const [callerType, outcomeByMinimumRole] of Object.entries(EXPECTED_OUTCOMES)) {
  test(`${callerType} caller`, async (testContext) => {
    // Reads and rejected writes change nothing, so they share one scenario.
    const sharedContext = await createCallerContext(callerType);

    for (const { route, minimumRole, buildRequest, isWrite } of ROUTE_CASES) {
      const expectedOutcome = outcomeByMinimumRole[minimumRole];
      const changesData = isWrite && expectedOutcome === SUCCESS;

      await testContext.test(`${route} gives ${expectedOutcome}`, async () => {
        const { scenario, caller } = changesData ? await createCallerContext(callerType) : sharedContext;
        const request = buildRequest(scenario);

        const response = await sendRouteRequest(caller, route, request).set(
          'X-Company-Id',
          scenario.companyId,
        );

        assert.equal(describeOutcome(response), expectedOutcome);
        assertResponseDocumented(route, response);
      });
    }
  });
}
