import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { Button, IconButton, Stack, Typography } from '@mui/material';
import { Icon } from './Icon';

const TITLE_STYLES = {
  flex: 1,
  minWidth: { sm: 200 },
  textAlign: 'center',
  // Polish month names are lowercase.
  '&::first-letter': { textTransform: 'uppercase' },
};
const UNAVAILABLE_STYLES = { color: 'text.secondary', borderColor: 'divider', pointerEvents: 'none' };

/** Steps through weeks or months. `title` names the selected period, and `isCurrent` says that it contains today. */
export function PeriodNavigator({
  title,
  previousLabel,
  nextLabel,
  currentLabel,
  isCurrent,
  onPrevious,
  onNext,
  onCurrent,
}) {
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, width: { xs: '100%', sm: 'auto' } }}>
      <Stack direction="row" sx={{ alignItems: 'center', width: { xs: '100%', sm: 'auto' } }}>
        <IconButton aria-label={previousLabel} onClick={onPrevious}>
          <Icon path={mdiChevronLeft} />
        </IconButton>
        <Typography variant="h2" aria-live="polite" sx={TITLE_STYLES}>
          {title}
        </Typography>
        <IconButton aria-label={nextLabel} onClick={onNext}>
          <Icon path={mdiChevronRight} />
        </IconButton>
      </Stack>
      {/* It is not `disabled`, because it would lose the keyboard focus on activation. */}
      <Button
        variant="outlined"
        aria-disabled={isCurrent}
        onClick={isCurrent ? undefined : onCurrent}
        sx={[{ flexGrow: { xs: 1, sm: 0 } }, isCurrent && UNAVAILABLE_STYLES]}
      >
        {currentLabel}
      </Button>
    </Stack>
  );
}
