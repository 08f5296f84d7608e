import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { hasPermission } from '@dutytap/domain/permissions';
import { QueryStatus } from '../components/QueryStatus';
import { MemberContext } from '../hooks/useMember';
import { NoWebAccessPage } from '../pages/auth/NoWebAccessPage';
import { createScopedApi } from '../services/api-client';
import { buildCompaniesQueryKey } from '../services/query-client';
import { selectCompany, usePreferenceStore } from '../stores/preference-store';
import { CompanyLayout } from './CompanyLayout';

function MemberProvider({ userId, companies, children }) {
  const selectedCompanyId = usePreferenceStore((state) => state.companyId);
  const company = companies.find(({ id }) => id === selectedCompanyId) ?? companies[0];

  // `companies` is sorted by name, so without a stored selection a rename could switch the company.
  useEffect(() => selectCompany(company.id), [company.id]);

  const member = useMemo(() => {
    const scope = { userId, companyId: company.id };
    const { name: companyName, role, timezone: timeZone } = company;
    return { ...scope, companyName, role, timeZone, api: createScopedApi(scope) };
  }, [userId, company]);

  return <MemberContext value={member}>{children}</MemberContext>;
}

export function CompanyGuard({ userId }) {
  const companiesQuery = useQuery({
    queryKey: buildCompaniesQueryKey(userId),
    queryFn: () => createScopedApi({ userId }).get('/me/companies'),
  });

  if (!companiesQuery.data) {
    return <QueryStatus queries={[companiesQuery]} />;
  }
  const { items } = companiesQuery.data;
  const companies = items.filter(({ role }) => hasPermission(role, 'useWebPlatform'));
  if (companies.length === 0) {
    return <NoWebAccessPage isMember={items.length > 0} />;
  }
  return (
    <MemberProvider userId={userId} companies={companies}>
      <CompanyLayout companies={companies} />
    </MemberProvider>
  );
}
