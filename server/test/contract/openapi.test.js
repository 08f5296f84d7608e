import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DOCUMENT_PATH, generateDocument } from '../../openapi/document.js';
import { OPERATION_BY_ROUTE } from './support/documented-responses.js';
import { ROUTE_CASES } from './support/valid-requests.js';

// authorization.test.js checks ROUTE_CASES against the registered routes and their guards.
test('every route is documented with its minimum role', () => {
  const documentedRoles = Object.entries(OPERATION_BY_ROUTE).map(([route, { role }]) => [route, role]);
  const expectedRoles = ROUTE_CASES.map(({ route, minimumRole }) => [route, minimumRole]);

  assert.deepEqual(Object.fromEntries(documentedRoles), Object.fromEntries(expectedRoles));
});

test('the committed document equals the generated one', async () => {
  const committedDocument = await readFile(DOCUMENT_PATH, 'utf8');

  assert.ok(
    committedDocument === generateDocument(),
    'docs/openapi.json is outdated. Run "npm run openapi".',
  );
});
