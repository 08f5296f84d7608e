import { Box } from '@mui/material';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { PersonLabel } from '../../components/PersonLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { MEMBER_CELL_STYLES } from './grid-styles';

const CELL_STYLES = {
  ...MEMBER_CELL_STYLES,
  '& .MuiAvatar-root': { display: { xs: 'none', lg: 'flex' }, width: 36, height: 36 },
  '& .MuiStack-root > .MuiAvatar-root + div': { ml: { xs: 0, lg: 1.5 } },
  '& .MuiTypography-body1': { fontSize: '0.875rem' },
  '& .MuiTypography-body2': { fontSize: '0.8125rem' },
};

export const MemberCell = memo(function MemberCell({ row: { member, plannedMinutes } }) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  return (
    <Box role="rowheader" sx={CELL_STYLES}>
      <PersonLabel
        displayName={member.displayName}
        detail={joinDetails([formatHours(plannedMinutes), !member.active && t('planner.grid.deactivated')])}
        tone={member.active ? 'primary' : 'neutral'}
      />
    </Box>
  );
});
