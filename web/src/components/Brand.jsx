import { Stack, Typography } from '@mui/material';
import { useTranslation } from 'react-i18next';
import logoUrl from '../assets/logo.svg';

export function Brand() {
  const { t } = useTranslation();
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      <img src={logoUrl} alt="" width={40} height={40} />
      <Typography sx={{ fontSize: '1.375rem', fontWeight: 700 }}>{t('common.appName')}</Typography>
    </Stack>
  );
}
