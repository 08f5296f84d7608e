import { createStore } from 'zustand';

export const SIGNED_OUT_SESSION = {
  user: null,
  // Each is `{ id, name, timezone, role, hasAccess }`. A company whose membership has ended stays in the
  // list without access, because its queued items still need its name and time zone.
  companies: [],
  activeCompanyId: null,
  // The locale that the user chose, until the server has stored it.
  pendingLocale: null,
  // Null until the user has decided on this device.
  biometricEnabled: null,
  isBiometricOfferOpen: false,
  // `{ failedPromptCount, fallbackReason }` while locked. With a `fallbackReason`, Sign-in is shown.
  lock: null,
  // `{ email, locale }` of the user whose refresh token the server rejected, until the next sign-in.
  expiredUser: null,
};

export const INITIAL_LOCK = { failedPromptCount: 0, fallbackReason: null };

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
