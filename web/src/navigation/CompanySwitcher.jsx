import { mdiUnfoldMoreHorizontal } from '@mdi/js';
import { Box, ButtonBase } from '@mui/material';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../components/ActionMenu';
import { DiscardDialog } from '../components/DiscardDialog';
import { Icon } from '../components/Icon';
import { RADIUS } from '../constants/theme';
import { useMember } from '../hooks/useMember';
import { useFormStore } from '../stores/form-store';
import { selectCompany } from '../stores/preference-store';

const COMPANY_STYLES = {
  justifyContent: 'space-between',
  px: 2,
  py: 1.5,
  borderRadius: RADIUS.md,
  bgcolor: 'background.default',
  font: 'inherit',
  fontWeight: 700,
  textAlign: 'start',
  overflowWrap: 'anywhere',
};

export function CompanySwitcher({ companies }) {
  const { t } = useTranslation();
  const { companyId, companyName } = useMember();
  const hasUnsavedInput = useFormStore((state) => state.hasUnsavedInput);
  const [unconfirmedCompanyId, setUnconfirmedCompanyId] = useState(null);

  function confirmSwitch() {
    selectCompany(unconfirmedCompanyId);
    setUnconfirmedCompanyId(null);
  }

  if (companies.length === 1) {
    return <Box sx={COMPANY_STYLES}>{companyName}</Box>;
  }
  const items = companies.map(({ id, name }) => ({
    label: name,
    isSelected: id === companyId,
    onSelect: () => (hasUnsavedInput && id !== companyId ? setUnconfirmedCompanyId(id) : selectCompany(id)),
  }));
  return (
    <>
      <ActionMenu
        items={items}
        renderButton={(buttonProps) => (
          <ButtonBase
            aria-label={t('common.switchCompany', { company: companyName })}
            sx={COMPANY_STYLES}
            {...buttonProps}
          >
            {companyName}
            <Icon path={mdiUnfoldMoreHorizontal} color="action" />
          </ButtonBase>
        )}
      />
      {unconfirmedCompanyId && (
        <DiscardDialog onDiscard={confirmSwitch} onClose={() => setUnconfirmedCompanyId(null)} />
      )}
    </>
  );
}
