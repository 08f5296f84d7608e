import * as z from 'zod';
import { idParamsSchema, pageQuerySchema } from '@dutytap/domain/schemas/common';
import {
  bulkLocationsSchema,
  locationCreationSchema,
  locationNameSchema,
  locationUpdateSchema,
} from '@dutytap/domain/schemas/locations';
import { createNotFoundError, HttpError } from '../http/http-error.js';
import { loadPage } from '../http/pagination.js';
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

export function registerLocationRoutes(app, { pool, guards, respondToWrite }) {
  const requireAdmin = guards.requirePermission('manageLocations');

  app.get('/locations', guards.requireMember, async (request, response) => {
    const page = await loadPage(pageQuerySchema.parse(request.query), locationCursorSchema, (bounds) =>
      listLocations(pool, request.actor.companyId, bounds),
    );
    response.json(page);
  });

  app.post('/locations', requireAdmin, async (request, response) => {
    const { clientId, ...fields } = locationCreationSchema.parse(request.body);
    await respondToWrite(request, response, { clientId, status: 201 }, (client) =>
      insertLocation(client, request.actor.companyId, fields).catch(rethrowNameConflict),
    );
  });

  app.post('/locations/bulk', requireAdmin, async (request, response) => {
    const { clientId, names } = bulkLocationsSchema.parse(request.body);
    await respondToWrite(request, response, { clientId, status: 201 }, async (client) => {
      const items = await insertMissingLocations(client, request.actor.companyId, names);
      return { items, skippedNames: listSkippedNames(names, items) };
    });
  });

  app.patch('/locations/:id', requireAdmin, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const changes = locationUpdateSchema.parse(request.body);
    const { companyId } = request.actor;
    const location = await updateLocation(pool, companyId, id, changes).catch(rethrowNameConflict);
    if (!location) {
      throw createNotFoundError('Location');
    }
    response.json(location);
  });
}
