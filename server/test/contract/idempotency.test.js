import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMailerFake } from '../../../dev/fakes/mailer-fake.js';
import { startTestServer } from '../support/test-server.js';
import { sendRouteRequest } from './support/route-requests.js';
import { createScenario } from './support/scenario.js';
import { ROUTE_CASES } from './support/valid-requests.js';

const REPEAT_COUNT = 4;

const server = await startTestServer({ mailer: createMailerFake() });
const sampleScenario = await createScenario(server);
const idempotentCases = ROUTE_CASES.filter(({ buildRequest }) => buildRequest(sampleScenario).body?.clientId);

for (const { route, buildRequest } of idempotentCases) {
  test(`${route} gives concurrent requests with one clientId the same successful outcome`, async () => {
    const scenario = await createScenario(server);
    const request = buildRequest(scenario);

    const responses = await Promise.all(
      Array.from({ length: REPEAT_COUNT }, () => sendRouteRequest(scenario.member, route, request)),
    );

    assert.ok(responses[0].ok, responses[0].text);
    assert.equal(new Set(responses.map(({ status, text }) => `${status} ${text}`)).size, 1);
  });
}
