import { getToneStyles, RADIUS } from '../../constants/theme';
import { DAY_CELL_STYLES } from './grid-styles';

// Night, early, day and late shifts differ in color, so that a rotation is visible across the week.
const TONES_BY_START_TIME = [
  { from: '00:00', tone: 'neutral' },
  { from: '04:00', tone: 'success' },
  { from: '08:00', tone: 'primary' },
  { from: '12:00', tone: 'warning' },
  { from: '20:00', tone: 'neutral' },
];

const OUTLINE_STYLES = { outline: '2px solid', outlineColor: 'primary.main' };

const BUTTON_STYLES = {
  p: 0,
  border: 0,
  borderRadius: RADIUS.sm,
  font: 'inherit',
  cursor: 'pointer',
  transition: 'opacity 100ms, box-shadow 100ms',
  '&:focus-visible': { ...OUTLINE_STYLES, outlineOffset: 1 },
  '&:active': { filter: 'brightness(0.94)' },
};

export const CELL_STYLES = {
  ...DAY_CELL_STYLES,
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  gap: 0.5,
  p: 0.5,
  '&:focus-visible': { ...OUTLINE_STYLES, outlineOffset: -3 },
  '&:hover > button, &:has(:focus-visible) > button': { opacity: 1 },
};

export const DROP_TARGET_STYLES = {
  ...OUTLINE_STYLES,
  outlineStyle: 'dashed',
  outlineOffset: -2,
  bgcolor: 'action.hover',
};

export const ADD_BUTTON_STYLES = {
  ...BUTTON_STYLES,
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  color: 'primary.main',
  bgcolor: 'action.hover',
  opacity: 0,
  '@media (hover: none)': { color: 'text.disabled', bgcolor: 'transparent', opacity: 1 },
};

export const CORNER_BUTTON_STYLES = {
  ...BUTTON_STYLES,
  position: 'absolute',
  right: 2,
  bottom: 2,
  display: 'grid',
  placeItems: 'center',
  width: 24,
  height: 24,
  borderRadius: '50%',
  color: 'primary.contrastText',
  bgcolor: 'primary.main',
  opacity: 0,
  // On a touch screen it is invisible, and must not intercept a tap on the shift below it.
  '@media (pointer: coarse)': { pointerEvents: 'none' },
};

/** Returns the styles of a shift that starts at the wall-clock `startTime`. */
export function getShiftStyles(startTime) {
  const { tone } = TONES_BY_START_TIME.findLast(({ from }) => from <= startTime);
  return {
    ...BUTTON_STYLES,
    ...getToneStyles(tone),
    flex: '1 0 auto',
    minHeight: 48,
    py: 0.5,
    pl: { xs: 0.75, lg: 1 },
    pr: 0.5,
    textAlign: 'start',
    '&:hover': { boxShadow: 'inset 0 0 0 1px currentColor' },
  };
}
