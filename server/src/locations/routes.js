import * as z from 'zod';
import { idParamsSchema, pageQuerySchema } from '@dutytap/domain/schemas/common';
import {
  bulkLocationsSchema,
  createLocationSchema,
  locationNameSchema,
  updateLocationSchema,
} from '@dutytap/domain/schemas/locations';
import { createNotFoundError, HttpError } from '../http/http-error.js';
import { getIdempotencyKey, runIdempotentWrite } from '../http/idempotency.js';
import { buildPage, decodeCursor } from '../http/pagination.js';
import { insertLocation, insertMissingLocations, listLocations, updateLocation } from './queries.js';

const locationCursorSchema = z.object({ name: locationNameSchema });

function rethrowNameConflict(error) {
  if (error.constraint === 'locations_unique_name') {
    throw new HttpError(409, 'location_name_taken', 'The company already has a location with this name');
  }
  throw error;
}

/** Returns the `names` that created no location, including a repetition of a name that did. */
function listSkippedNames(names, createdLocations) {
  const createdNames = new Set(createdLocations.map(({ name }) => name));
  return names.filter((name, index) => !createdNames.has(name) || names.indexOf(name) < index);
}

export function registerLocationRoutes(app, { pool, guards }) {
  const requireAdmin = guards.requirePermission('manageLocations');

  app.get('/locations', guards.requireMember, async (request, response) => {
    const { cursor, limit } = pageQuerySchema.parse(request.query);
    const after = decodeCursor(cursor, locationCursorSchema);
    const rows = await listLocations(pool, request.actor.companyId, { after, rowLimit: limit + 1 });
    response.json(buildPage(rows, limit, locationCursorSchema));
  });

  app.post('/locations', requireAdmin, async (request, response) => {
    const { clientId, ...fields } = createLocationSchema.parse(request.body);
    const outcome = await runIdempotentWrite(pool, getIdempotencyKey(request, clientId), async (client) => ({
      status: 201,
      body: await insertLocation(client, request.actor.companyId, fields).catch(rethrowNameConflict),
    }));
    response.status(outcome.status).json(outcome.body);
  });

  app.post('/locations/bulk', requireAdmin, async (request, response) => {
    const { clientId, names } = bulkLocationsSchema.parse(request.body);
    const outcome = await runIdempotentWrite(pool, getIdempotencyKey(request, clientId), async (client) => {
      const items = await insertMissingLocations(client, request.actor.companyId, names);
      return { status: 201, body: { items, skippedNames: listSkippedNames(names, items) } };
    });
    response.status(outcome.status).json(outcome.body);
  });

  app.patch('/locations/:id', requireAdmin, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = updateLocationSchema.parse(request.body);
    const { companyId } = request.actor;
    const location = await updateLocation(pool, companyId, id, changes).catch(rethrowNameConflict);
    if (!location) {
      throw createNotFoundError('Location');
    }
    response.json(location);
  });
}
