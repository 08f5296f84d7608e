import { profileUpdateSchema } from '@dutytap/domain/schemas/members';
import { findUser, listUserCompanies, updateUser } from './queries.js';

export function registerMeRoutes(app, { pool, guards }) {
  app.get('/me', guards.requireUser, async (request, response) => {
    response.json(await findUser(pool, request.actor.userId));
  });

  app.patch('/me', guards.requireUser, async (request, response) => {
    const changes = profileUpdateSchema.parse(request.body);
    response.json(await updateUser(pool, request.actor.userId, changes));
  });

  // Always one page: the app treats a company that is missing from this list as inaccessible.
  app.get('/me/companies', guards.requireUser, async (request, response) => {
    response.json({ items: await listUserCompanies(pool, request.actor.userId), nextCursor: null });
  });
}
