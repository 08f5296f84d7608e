import { STATUS_CODES } from 'node:http';
import path from 'node:path';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import * as z from 'zod';
import { ROLES } from '@dutytap/domain/permissions';
import { uuidSchema } from '@dutytap/domain/schemas/common';
import { errorSchema, getErrorCodesByStatus } from './errors.js';
import { OPERATIONS_BY_TAG } from './operations/index.js';

export const DOCUMENT_PATH = path.join(import.meta.dirname, '../../docs/openapi.json');

const companyHeadersSchema = z.object({ 'X-Company-Id': uuidSchema });

function buildContent(schema, mediaType = 'application/json') {
  return schema ? { [mediaType]: { schema } } : undefined;
}

function buildResponses(operation) {
  const successResponses = Object.entries(operation.responses).map(([status, schema]) => [
    status,
    { description: STATUS_CODES[status], content: buildContent(schema, operation.responseType) },
  ]);
  const errorResponses = Object.entries(getErrorCodesByStatus(operation)).map(([status, codes]) => [
    status,
    { description: `code: ${codes.join(', ')}`, content: buildContent(errorSchema) },
  ]);
  return Object.fromEntries([...successResponses, ...errorResponses]);
}

function buildRouteConfig(route, operation, tag) {
  const { summary, role, params, query, body, bodyType } = operation;
  const [method, routePath] = route.split(' ');
  return {
    method: method.toLowerCase(),
    path: routePath.replace(/:(\w+)/g, '{$1}'),
    tags: [tag],
    summary,
    description: `Minimum role: ${role}.`,
    'x-minimum-role': role,
    security: role === 'none' ? [] : [{ accessToken: [] }],
    request: {
      headers: ROLES.includes(role) ? companyHeadersSchema : undefined,
      params,
      query,
      body: body && { required: !body.safeParse(undefined).success, content: buildContent(body, bodyType) },
    },
    responses: buildResponses(operation),
  };
}

/** Returns the text of the OpenAPI document. */
export function generateDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const [tag, operations] of Object.entries(OPERATIONS_BY_TAG)) {
    for (const [route, operation] of Object.entries(operations)) {
      registry.registerPath(buildRouteConfig(route, operation, tag));
    }
  }
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Dutytap API', version: '1.0.0', description: 'The conventions are in docs/api.md.' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
