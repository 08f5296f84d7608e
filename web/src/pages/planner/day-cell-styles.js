import { getToneStyles, RADIUS } from '../../constants/theme';
import { DAY_COLUMN_STYLES } from './grid-styles';

// Night, early, day and late shifts differ in color, so that a rotation is visible across the week.
const TONES_BY_START_TIME = [
  { from: '00:00', tone: 'neutral' },
  { from: '04:00', tone: 'success' },
  { from: '08:00', tone: 'primary' },
  { from: '12:00', tone: 'warning' },
  { from: '20:00', tone: 'neutral' },
];

const OUTLINE_STYLES = { outline: '2px solid', outlineColor: 'primary.main' };

const CELL_STYLES = {
  ...DAY_COLUMN_STYLES,
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  gap: 0.5,
  p: 0.5,
  '&:focus-visible': { ...OUTLINE_STYLES, outlineOffset: -3 },
  '&:hover > .add-button, &:has(:focus-visible) > .add-button': { opacity: 1 },
  '&[data-drop-target="true"]': {
    ...OUTLINE_STYLES,
    outlineStyle: 'dashed',
    outlineOffset: -2,
    bgcolor: 'action.hover',
  },
};

const BUTTON_STYLES = {
  border: 0,
  borderRadius: RADIUS.sm,
  font: 'inherit',
  cursor: 'pointer',
  transition: 'opacity 100ms, box-shadow 100ms',
  '&:focus-visible': { ...OUTLINE_STYLES, outlineOffset: 1 },
  '&:active': { filter: 'brightness(0.94)' },
};

const SHIFT_BUTTON_STYLES = {
  ...BUTTON_STYLES,
  ...Object.fromEntries(
    TONES_BY_START_TIME.map(({ tone }) => [`&[data-tone="${tone}"]`, getToneStyles(tone)]),
  ),
  flex: '1 0 auto',
  minHeight: 48,
  py: 0.5,
  pl: { xs: 0.75, lg: 1 },
  pr: 0.5,
  textAlign: 'start',
  '&:hover': { boxShadow: 'inset 0 0 0 1px currentColor' },
};

const SHIFT_DETAIL_STYLES = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: 0.5,
  fontSize: '0.75rem',
  lineHeight: 1.3,
  overflowWrap: 'anywhere',
};

const ADD_BUTTON_STYLES = {
  ...BUTTON_STYLES,
  flex: 1,
  p: 0,
  color: 'primary.main',
  bgcolor: 'action.hover',
  opacity: 0,
  '&::before': { content: '"+"', display: 'block', fontSize: 22, lineHeight: 1 },
  '@media (hover: none)': { '&:only-child': { color: 'text.disabled', bgcolor: 'transparent', opacity: 1 } },
};

const CORNER_ADD_BUTTON_STYLES = {
  position: 'absolute',
  right: 2,
  bottom: 2,
  width: 24,
  height: 24,
  borderRadius: '50%',
  color: 'primary.contrastText',
  bgcolor: 'primary.main',
  // On a touch screen it is invisible, and must not intercept a tap on the shift below it.
  '@media (pointer: coarse)': { pointerEvents: 'none' },
};

/** Styles every DayCell from an ancestor. An `sx` on each of their several hundred elements renders slowly. */
export const DAY_CELL_CLASS_STYLES = {
  '& .day-cell': CELL_STYLES,
  '& .shift-button': SHIFT_BUTTON_STYLES,
  '& .shift-times': { display: 'block', fontSize: '0.8125rem', fontWeight: 700 },
  '& .shift-details': SHIFT_DETAIL_STYLES,
  '& .add-button': ADD_BUTTON_STYLES,
  '& .shift-button + .add-button': CORNER_ADD_BUTTON_STYLES,
};

/** Returns the `data-tone` of a shift that starts at the wall-clock `startTime`. */
export function getShiftTone(startTime) {
  return TONES_BY_START_TIME.findLast(({ from }) => from <= startTime).tone;
}
