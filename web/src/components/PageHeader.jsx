import { Box, Stack, Typography } from '@mui/material';
import { BUTTON_ROW_STYLES } from '../constants/theme';
import { useDocumentTitle } from '../hooks/useDocumentTitle';

/** `children` are the page's action buttons. */
export function PageHeader({ title, description, children }) {
  useDocumentTitle(title);
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 2, mb: 3 }}>
      <Box sx={{ flex: '1 1 320px', minWidth: 0 }}>
        <Typography variant="h1">{title}</Typography>
        <Typography color="textSecondary" sx={{ mt: 0.5 }}>
          {description}
        </Typography>
      </Box>
      {children && (
        <Stack direction="row" sx={{ ...BUTTON_ROW_STYLES, flexGrow: { xs: 1, sm: 0 } }}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}
