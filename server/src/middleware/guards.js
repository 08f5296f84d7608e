import { hasPermission } from '@dutytap/domain/permissions';
import { uuidSchema } from '@dutytap/domain/schemas/common';
import { findSessionActor } from '../auth/queries.js';
import {
  createForbiddenError,
  createUnauthorizedError,
  createValidationError,
  HttpError,
} from '../http/http-error.js';

/**
 * Returns the route guards. Each checks the session in the database and sets `request.actor`:
 * `{ sessionId, userId }`, plus `{ companyId, role, timeZone }` for a member.
 */
export function createGuards({ pool, accessTokens }) {
  async function loadActor(request, companyId, findActor = findSessionActor) {
    const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    if (!accessToken) {
      throw createUnauthorizedError('Authorization header must contain a bearer token');
    }
    const sessionId = accessTokens.verifyToken(accessToken);
    const actor = await findActor(pool, { sessionId, companyId });
    if (!actor) {
      throw createUnauthorizedError('Session is revoked or expired');
    }
    return actor;
  }

  /** Returns the actor or throws. An optional `findActor` extends findSessionActor with more columns. */
  async function loadMember(request, findActor) {
    const companyId = uuidSchema.safeParse(request.get('X-Company-Id')).data ?? null;
    const actor = await loadActor(request, companyId, findActor);
    if (!companyId) {
      throw createValidationError([{ field: 'X-Company-Id', message: 'Header must be a UUID' }]);
    }
    if (!actor.role) {
      throw new HttpError(403, 'no_access', 'No access to this company');
    }
    return actor;
  }

  async function requireUser(request, response, next) {
    request.actor = await loadActor(request, null);
    next();
  }

  async function requireMember(request, response, next) {
    request.actor = await loadMember(request);
    next();
  }

  function requirePermission(permission) {
    return async (request, response, next) => {
      request.actor = await loadMember(request);
      if (!hasPermission(request.actor.role, permission)) {
        throw createForbiddenError(`Role ${request.actor.role} lacks permission ${permission}`);
      }
      next();
    };
  }

  return { requireUser, requireMember, requirePermission, loadMember };
}
