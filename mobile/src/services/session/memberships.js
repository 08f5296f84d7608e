import { hasCompanyAccess } from '../../stores/session-store';
import { invalidateCompanyQueries } from '../api/query-client';

export function mergeCompanies(knownCompanies, accessibleCompanies) {
  const formerCompanies = knownCompanies.filter(
    (known) => !accessibleCompanies.some(({ id }) => id === known.id),
  );
  return [
    ...accessibleCompanies.map((company) => ({ ...company, hasAccess: true })),
    ...formerCompanies.map((company) => ({ ...company, hasAccess: false })),
  ];
}

export function createMembershipRefresher(dependencies) {
  const { sessionStore, sessionRepository, apiClient, clockService, queryClient, runInBackground } =
    dependencies;
  let requestCount = 0;
  let appliedRequestNumber = 0;

  /** A new company needs its snapshot to work offline, and a new role changes what the lists contain. */
  function refetchChangedCompany(previousSession, company) {
    const scope = { userId: previousSession.user.id, companyId: company.id };
    if (!hasCompanyAccess(previousSession, scope)) {
      runInBackground(clockService.refreshSnapshot(scope));
    }
    if (company.role !== previousSession.companies.find(({ id }) => id === company.id)?.role) {
      invalidateCompanyQueries(queryClient, scope);
    }
  }

  async function refreshMemberships() {
    const userId = sessionStore.getState().user?.id;
    if (!userId) {
      return;
    }
    requestCount += 1;
    const requestNumber = requestCount;
    const { items: companies } = await apiClient.createScopedApi({ userId }).get('/me/companies');

    const session = sessionStore.getState();
    // An out-of-order response would restore a role that has been removed.
    if (session.user?.id !== userId || requestNumber < appliedRequestNumber) {
      return;
    }
    appliedRequestNumber = requestNumber;
    await sessionRepository.updateSession({ companies: mergeCompanies(session.companies, companies) });
    companies.forEach((company) => refetchChangedCompany(session, company));
  }

  return { refreshMemberships };
}
