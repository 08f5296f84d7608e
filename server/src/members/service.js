import { runInTransaction } from '../database/transaction.js';
import { createNotFoundError, HttpError } from '../http/http-error.js';
import { hasActiveAdmin, lockCompany, updateMembership } from './queries.js';

/** Applies `changes`, `{ role?, active? }`, unless they leave the company without an active admin. */
export function changeMember(pool, { companyId, userId }, changes) {
  return runInTransaction(pool, async (client) => {
    await lockCompany(client, companyId);
    const member = await updateMembership(client, { companyId, userId }, changes);
    if (!member) {
      throw createNotFoundError('Member');
    }
    if (!(await hasActiveAdmin(client, companyId))) {
      throw new HttpError(409, 'last_admin', 'The company must keep at least one active admin');
    }
    return member;
  });
}
