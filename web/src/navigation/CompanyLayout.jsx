import { mdiMenu } from '@mdi/js';
import { AppBar, Box, Button, Drawer, IconButton, Toolbar, Typography, useMediaQuery } from '@mui/material';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { Icon } from '../components/Icon';
import { useMember } from '../hooks/useMember';
import { Sidebar } from './Sidebar';

const SIDEBAR_STYLES = { width: 264, flexShrink: 0 };
const SKIP_BUTTON_STYLES = {
  position: 'fixed',
  top: -80,
  left: 16,
  zIndex: 'tooltip',
  '&:focus': { top: 16 },
};

function CompactNavigation({ companies }) {
  const { t } = useTranslation();
  const { companyName } = useMember();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppBar
        position="sticky"
        color="inherit"
        elevation={0}
        sx={{ borderBottom: 1, borderColor: 'divider' }}
      >
        <Toolbar sx={{ gap: 1 }}>
          <IconButton edge="start" aria-label={t('common.openMenu')} onClick={() => setIsOpen(true)}>
            <Icon path={mdiMenu} />
          </IconButton>
          <Typography variant="h2" component="p">
            {companyName}
          </Typography>
        </Toolbar>
      </AppBar>
      <Drawer
        open={isOpen}
        onClose={() => setIsOpen(false)}
        slotProps={{ paper: { sx: SIDEBAR_STYLES, 'aria-label': t('common.menu') } }}
      >
        <Sidebar companies={companies} onNavigate={() => setIsOpen(false)} />
      </Drawer>
    </>
  );
}

export function CompanyLayout({ companies }) {
  const { t } = useTranslation();
  const { companyId } = useMember();
  const mainRef = useRef(null);
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  return (
    <Box sx={{ display: { md: 'flex' } }}>
      <Button variant="contained" sx={SKIP_BUTTON_STYLES} onClick={() => mainRef.current.focus()}>
        {t('common.skipToContent')}
      </Button>
      {isWide ? (
        <Drawer variant="permanent" sx={SIDEBAR_STYLES} slotProps={{ paper: { sx: SIDEBAR_STYLES } }}>
          <Sidebar companies={companies} />
        </Drawer>
      ) : (
        <CompactNavigation companies={companies} />
      )}
      <Box
        component="main"
        ref={mainRef}
        tabIndex={-1}
        sx={{ flex: 1, minWidth: 0, maxWidth: 1600, mx: 'auto', p: { xs: 2, md: 4 }, outline: 0 }}
      >
        {/* The key resets the page's state when the company changes. */}
        <Outlet key={companyId} />
      </Box>
    </Box>
  );
}
