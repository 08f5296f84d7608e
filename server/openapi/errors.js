import * as z from 'zod';
import { ROLES } from '@dutytap/domain/permissions';

export const errorSchema = z
  .object({ code: z.string(), message: z.string(), details: z.unknown().optional() })
  .meta({ id: 'Error' });

/** Returns `[status, code]` for each error that follows from the role and the inputs of `operation`. */
function listCommonErrors({ role, params, query, body }) {
  const isCompanyRoute = ROLES.includes(role);
  return [
    (isCompanyRoute || query || body) && [400, 'validation_failed'],
    role !== 'none' && [401, 'unauthorized'],
    isCompanyRoute && [403, 'no_access'],
    isCompanyRoute && role !== 'staff' && [403, 'forbidden'],
    params && [404, 'not_found'],
    body && [413, 'payload_too_large'],
  ].filter(Boolean);
}

export function getErrorCodesByStatus(operation) {
  const codesByStatus = { ...operation.errors };
  for (const [status, code] of listCommonErrors(operation)) {
    codesByStatus[status] = [...(codesByStatus[status] ?? []), code];
  }
  return codesByStatus;
}
