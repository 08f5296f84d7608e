import { Avatar, Stack, Typography } from '@mui/material';
import { getToneStyles } from '../constants/theme';
import { Icon } from './Icon';

/** An empty or error state. `children` is its action. */
export function StateMessage({ icon, tone = 'primary', title, description, children }) {
  return (
    <Stack role="status" sx={{ alignItems: 'center', gap: 1, px: 3, py: 6, textAlign: 'center' }}>
      <Avatar sx={{ ...getToneStyles(tone), width: 72, height: 72, mb: 1 }}>
        <Icon path={icon} fontSize="large" />
      </Avatar>
      <Typography variant="h2" component="p">
        {title}
      </Typography>
      <Typography color="textSecondary" sx={{ maxWidth: 440, mb: 1 }}>
        {description}
      </Typography>
      {children}
    </Stack>
  );
}
