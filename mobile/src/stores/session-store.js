import { createStore } from 'zustand';

/**
 * Each of `companies` is `{ id, name, timezone, role, hasAccess }`. A company whose membership has ended
 * stays in the list without access, because its queued items still need its name and time zone.
 */
export const SIGNED_OUT_SESSION = { user: null, companies: [], activeCompanyId: null };

export function createSessionStore() {
  return createStore(() => SIGNED_OUT_SESSION);
}

export function selectActiveCompany({ companies, activeCompanyId }) {
  return companies.find((company) => company.id === activeCompanyId) ?? null;
}

export function listAccessibleCompanies({ companies }) {
  return companies.filter((company) => company.hasAccess);
}

export function hasCompanyAccess(session, { userId, companyId }) {
  return session.user?.id === userId && listAccessibleCompanies(session).some(({ id }) => id === companyId);
}
