import * as z from 'zod';
import { emailSchema } from '@dutytap/domain/schemas/auth';
import { idParamsSchema, pageQuerySchema } from '@dutytap/domain/schemas/common';
import {
  acceptInvitationSchema,
  invitationCreationSchema,
  bulkInvitationsSchema,
  lookUpInvitationSchema,
} from '@dutytap/domain/schemas/invitations';
import { createNotFoundError } from '../http/http-error.js';
import { getIdempotencyKey, runIdempotentWrite } from '../http/idempotency.js';
import { loadPage } from '../http/pagination.js';
import { createInvitationDelivery } from './delivery.js';
import { deleteInvitation, listInvitations, renewInvitation } from './queries.js';
import { acceptInvitation, createInvitations, getInvitationByToken } from './service.js';

const invitationCursorSchema = z.object({ email: emailSchema });

export function registerInvitationRoutes(app, dependencies) {
  const { pool, guards, sessionService, sessionTransport } = dependencies;
  const { deliverInvitations } = createInvitationDelivery(dependencies);
  const requireAdmin = guards.requirePermission('manageMembers');

  app.get('/invitations', requireAdmin, async (request, response) => {
    const page = await loadPage(pageQuerySchema.parse(request.query), invitationCursorSchema, (bounds) =>
      listInvitations(pool, request.actor.companyId, bounds),
    );
    response.json(page);
  });

  app.post('/invitations', requireAdmin, async (request, response) => {
    const { clientId, language, ...invitee } = invitationCreationSchema.parse(request.body);
    const outcome = await runIdempotentWrite(pool, getIdempotencyKey(request, clientId), async (client) => {
      const [body] = await createInvitations(client, request.actor.companyId, [invitee], language);
      return { status: 201, body };
    });
    const [invitation] = await deliverInvitations([outcome.body]);
    response.status(outcome.status).json(invitation);
  });

  app.post('/invitations/bulk', requireAdmin, async (request, response) => {
    const { clientId, language, invitations } = bulkInvitationsSchema.parse(request.body);
    const outcome = await runIdempotentWrite(pool, getIdempotencyKey(request, clientId), async (client) => {
      const items = await createInvitations(client, request.actor.companyId, invitations, language);
      return { status: 201, body: { items } };
    });
    response.status(outcome.status).json({ items: await deliverInvitations(outcome.body.items) });
  });

  app.post('/invitations/:id/reissue', requireAdmin, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const renewedInvitation = await renewInvitation(pool, request.actor.companyId, id);
    if (!renewedInvitation) {
      throw createNotFoundError('Invitation');
    }
    const [invitation] = await deliverInvitations([renewedInvitation]);
    response.json(invitation);
  });

  app.delete('/invitations/:id', requireAdmin, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    if (!(await deleteInvitation(pool, request.actor.companyId, id))) {
      throw createNotFoundError('Invitation');
    }
    response.status(204).end();
  });

  app.post('/auth/look-up-invitation', async (request, response) => {
    const { invitationToken } = lookUpInvitationSchema.parse(request.body);
    response.json(await getInvitationByToken(pool, invitationToken));
  });

  app.post('/auth/accept-invitation', async (request, response) => {
    const body = acceptInvitationSchema.parse(request.body);
    const credentials = await acceptInvitation(dependencies, { ...body, ipAddress: request.ip });
    sessionTransport.sendSession(request, response, await sessionService.startSession(credentials));
  });
}
