import { Button, CircularProgress } from '@mui/material';

/** Ignores activation while `isPending`. It is not disabled, because a disabled button loses the keyboard focus. */
export function SubmitButton({ isPending, onClick, ...buttonProps }) {
  return (
    <Button
      type="submit"
      variant="contained"
      aria-disabled={isPending}
      startIcon={isPending && <CircularProgress aria-hidden size={16} color="inherit" />}
      onClick={isPending ? (event) => event.preventDefault() : onClick}
      {...buttonProps}
    />
  );
}
