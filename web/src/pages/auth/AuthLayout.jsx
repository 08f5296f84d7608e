import { Avatar, Box, Card, Stack, Typography } from '@mui/material';
import { Brand } from '../../components/Brand';
import { Icon } from '../../components/Icon';
import { LanguageMenu } from '../../components/LanguageMenu';
import { getToneStyles } from '../../constants/theme';
import { useDocumentTitle } from '../../hooks/useDocumentTitle';

/** The single card of every page outside a company. */
export function AuthLayout({ icon, tone = 'primary', title, description, children }) {
  useDocumentTitle(title);
  return (
    <Box sx={{ maxWidth: 472, mx: 'auto', p: 2, pt: { xs: 3, sm: '14vh' } }}>
      <Stack
        component="header"
        direction="row"
        sx={{ flexWrap: 'wrap', justifyContent: 'space-between', mb: 3 }}
      >
        <Brand />
        <LanguageMenu sx={{ px: 1.5 }} />
      </Stack>
      <Card component="main" sx={{ p: { xs: 3, sm: 4 } }}>
        <Stack spacing={3}>
          {icon && (
            <Avatar sx={{ ...getToneStyles(tone), width: 64, height: 64 }}>
              <Icon path={icon} fontSize="large" />
            </Avatar>
          )}
          <Stack spacing={1} aria-live="polite">
            <Typography variant="h1">{title}</Typography>
            {description && <Typography color="textSecondary">{description}</Typography>}
          </Stack>
          {children}
        </Stack>
      </Card>
    </Box>
  );
}
