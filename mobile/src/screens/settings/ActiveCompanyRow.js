import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanySheet } from '../../components/CompanyList';
import { ListRow } from '../../components/ListRow';
import { RoleBadge } from '../../components/StatusBadge';
import { useMember } from '../../hooks/useMember';

export function ActiveCompanyRow() {
  const { t } = useTranslation();
  const { company, role } = useMember();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="domain"
        title={t('settings.activeCompany')}
        description={company.name}
        trailing={<RoleBadge role={role} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CompanySheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
