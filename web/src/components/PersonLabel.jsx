import { Avatar, Box, Stack, Typography } from '@mui/material';
import { getInitials } from '@dutytap/domain/formatting';
import { getToneStyles } from '../constants/theme';

export function PersonLabel({ displayName, detail, tone = 'primary' }) {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', textAlign: 'start' }}>
      <Avatar aria-hidden sx={{ ...getToneStyles(tone), fontSize: '0.875rem', fontWeight: 700 }}>
        {getInitials(displayName)}
      </Avatar>
      <Box sx={{ overflowWrap: 'anywhere' }}>
        <Typography color="textPrimary" sx={{ fontWeight: 500, lineHeight: 1.3 }}>
          {displayName}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {detail}
        </Typography>
      </Box>
    </Stack>
  );
}
