import { Box, Divider, ListItemButton, Stack } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { Brand } from '../components/Brand';
import { Icon } from '../components/Icon';
import { LanguageMenu } from '../components/LanguageMenu';
import { PersonLabel } from '../components/PersonLabel';
import { SignOutButton } from '../components/SignOutButton';
import { getToneStyles, RADIUS } from '../constants/theme';
import { useMember } from '../hooks/useMember';
import { useSessionStore } from '../stores/session-store';
import { listPermittedPages } from './company-pages';
import { CompanySwitcher } from './CompanySwitcher';

const LINK_STYLES = {
  gap: 1.5,
  minHeight: 48,
  borderRadius: RADIUS.xl,
  color: 'text.secondary',
  fontWeight: 500,
  '&[aria-current]': { ...getToneStyles('primary'), fontWeight: 700 },
};
const ACCOUNT_BUTTON_STYLES = { justifyContent: 'flex-start', gap: 1, color: 'text.secondary' };

export function Sidebar({ companies, onNavigate }) {
  const { t } = useTranslation();
  const { role } = useMember();
  const user = useSessionStore((state) => state.user);
  return (
    <Stack component="nav" aria-label={t('common.menu')} spacing={2} sx={{ flex: 1, p: 2 }}>
      <Box sx={{ p: 1 }}>
        <Brand />
      </Box>
      <CompanySwitcher companies={companies} />
      <Box sx={{ flex: 1 }}>
        {listPermittedPages(role).map(({ path, titleKey, icon }) => (
          <ListItemButton key={path} component={NavLink} to={path} onClick={onNavigate} sx={LINK_STYLES}>
            <Icon path={icon} />
            {t(titleKey)}
          </ListItemButton>
        ))}
      </Box>
      <Divider />
      <Stack>
        <Box sx={{ px: 1, pb: 1 }}>
          <PersonLabel displayName={user.displayName} detail={t(`common.roles.${role}`)} />
        </Box>
        <LanguageMenu sx={ACCOUNT_BUTTON_STYLES} />
        <SignOutButton sx={ACCOUNT_BUTTON_STYLES} />
      </Stack>
    </Stack>
  );
}
