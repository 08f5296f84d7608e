import { findUser, listUserCompanies } from './queries.js';

export function registerMeRoutes(app, { pool, guards }) {
  app.get('/me', guards.requireUser, async (request, response) => {
    response.json(await findUser(pool, request.actor.userId));
  });

  // Always one page: the app treats a company that is missing from this list as inaccessible.
  app.get('/me/companies', guards.requireUser, async (request, response) => {
    response.json({ items: await listUserCompanies(pool, request.actor.userId), nextCursor: null });
  });
}
