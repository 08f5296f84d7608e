import { companyUpdateSchema } from '@dutytap/domain/schemas/company';
import { updateCompany } from './queries.js';

export function registerCompanyRoutes(app, { pool, guards }) {
  app.patch('/company', guards.requirePermission('manageCompany'), async (request, response) => {
    const changes = companyUpdateSchema.parse(request.body);
    response.json(await updateCompany(pool, request.actor.companyId, changes));
  });
}
