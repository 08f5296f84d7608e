import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { hasPermission } from '@dutytap/domain/permissions';
import { Notice } from '../../components/Notice';
import { useMember } from '../../hooks/useMember';

const NOTICE_STYLES = {
  flexWrap: 'wrap',
  alignItems: 'center',
  mx: 1.5,
  mb: 1.5,
  py: 0.25,
  '& .MuiAlert-message': { flex: '1 1 160px' },
  '& .MuiAlert-action': { p: 0 },
};

/** Says how to start when the company has no location or the week has no shift. */
export function NextStepNotice({ plan, onCopyWeek }) {
  const { t } = useTranslation();
  const { role } = useMember();

  if (!plan.locations.some(({ active }) => active)) {
    const locationsLink = hasPermission(role, 'manageLocations') && (
      <Button color="inherit" component={Link} to="/locations">
        {t('planner.openLocations')}
      </Button>
    );
    return (
      <Notice role="status" tone="warning" action={locationsLink} sx={NOTICE_STYLES}>
        {t('planner.noLocations')}
      </Notice>
    );
  }
  if (plan.shifts.length > 0) {
    return null;
  }
  const copyButton = (
    <Button color="inherit" onClick={onCopyWeek}>
      {t('planner.copy.previousWeek')}
    </Button>
  );
  return (
    <Notice role="status" action={copyButton} sx={NOTICE_STYLES}>
      {t('planner.emptyWeek')}
    </Notice>
  );
}
