import { Dialog, DialogActions, DialogContent, DialogTitle, Stack, Typography } from '@mui/material';
import { useId } from 'react';
import { BUTTON_ROW_STYLES } from '../constants/theme';
import { ErrorNotice } from './ErrorNotice';

/** `error` is an ApiError. It is shown outside the scrolling content, translated from `<feature>.errors`. */
export function BaseDialog({
  title,
  description,
  error,
  feature,
  actions,
  onClose,
  children,
  ...dialogProps
}) {
  const descriptionId = useId();

  function handleClose(event, reason) {
    // The second click of a double click on the opening button hits the backdrop.
    const isRepeatedClick = reason === 'backdropClick' && event.detail > 1;
    if (!isRepeatedClick) {
      onClose?.(event, reason);
    }
  }

  return (
    <Dialog
      open
      fullWidth
      maxWidth="xs"
      aria-describedby={description && descriptionId}
      onClose={handleClose}
      {...dialogProps}
    >
      <DialogTitle sx={{ pt: 3, pb: 0.5, fontWeight: 700, lineHeight: 1.3 }}>{title}</DialogTitle>
      <DialogContent sx={{ pb: 1 }}>
        <Stack spacing={2.5} sx={{ pt: description ? 1 : 2 }}>
          {description && (
            <Typography id={descriptionId} color="textSecondary">
              {description}
            </Typography>
          )}
          {children}
        </Stack>
      </DialogContent>
      <ErrorNotice error={error} feature={feature} sx={{ mx: 3, mt: 1 }} />
      <DialogActions disableSpacing sx={{ ...BUTTON_ROW_STYLES, px: 3, pt: 2, pb: 3 }}>
        {actions}
      </DialogActions>
    </Dialog>
  );
}
