import { useTranslation } from 'react-i18next';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { listAccessibleCompanies } from '../stores/session-store';
import { IconAvatar } from './Avatars';
import { BottomSheet } from './BottomSheet';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { RoleBadge } from './StatusBadge';

/** The user's companies with their roles. A tap makes one active. */
export function CompanyList({ onSelected }) {
  const session = useSession();
  const { sessionService, runInBackground } = useRuntime();

  function selectCompany(company) {
    runInBackground(sessionService.selectCompany(company.id));
    onSelected?.();
  }

  return (
    <ListCard>
      {listAccessibleCompanies(session).map((company) => {
        const isActive = company.id === session.activeCompanyId;
        return (
          <ListRow
            key={company.id}
            aria-selected={isActive}
            leading={isActive ? <IconAvatar icon="check" tone="primary" /> : <IconAvatar icon="domain" />}
            title={company.name}
            trailing={<RoleBadge role={company.role} />}
            onPress={() => selectCompany(company)}
          />
        );
      })}
    </ListCard>
  );
}

export function CompanySheet({ onDismiss }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('common.switchCompany')} onDismiss={onDismiss}>
      <CompanyList onSelected={onDismiss} />
    </BottomSheet>
  );
}
