import assert from 'node:assert/strict';
import { errorSchema, getErrorCodesByStatus } from '../../../openapi/errors.js';
import { OPERATIONS_BY_TAG } from '../../../openapi/operations/index.js';

export const OPERATION_BY_ROUTE = Object.assign({}, ...Object.values(OPERATIONS_BY_TAG));

// Parsing removes undocumented fields, so the comparison fails for them.
function assertBodyMatches(body, schema) {
  assert.deepEqual(body, schema.parse(body));
}

function assertSuccessDocumented({ responses, responseType }, { status, type, body }) {
  assert.ok(status in responses, `Status ${status} is not documented`);
  if (responseType) {
    assert.equal(type, responseType);
  } else if (responses[status]) {
    assertBodyMatches(body, responses[status]);
  }
}

function assertErrorDocumented(operation, { status, body }) {
  const codes = getErrorCodesByStatus(operation)[status] ?? [];
  assert.ok(codes.includes(body.code), `Error ${status} ${body.code} is not documented`);
  assertBodyMatches(body, errorSchema);
}

/** Asserts that the OpenAPI operation of `route` describes the status and the body of `response`. */
export function assertResponseDocumented(route, response) {
  if (response.ok) {
    assertSuccessDocumented(OPERATION_BY_ROUTE[route], response);
  } else {
    assertErrorDocumented(OPERATION_BY_ROUTE[route], response);
  }
}
