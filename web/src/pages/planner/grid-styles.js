export const MIN_ROW_HEIGHT = 64;

const MEMBER_COLUMN_WIDTH = { xs: 112, lg: 196 };
const MIN_DAY_COLUMN_WIDTH = 96;
// The height of the grid's sticky header plus that of the app bar on narrow screens.
const STICKY_AREA_HEIGHT = 136;

export const ROW_STYLES = {
  display: 'flex',
  width: '100%',
  minWidth: 'min-content',
  borderBottom: 1,
  borderColor: 'divider',
};

export const MEMBER_CELL_STYLES = {
  position: 'sticky',
  left: 0,
  zIndex: 1,
  flex: 'none',
  alignContent: 'center',
  width: MEMBER_COLUMN_WIDTH,
  py: 1,
  pl: { xs: 1.5, lg: 2 },
  pr: 0.5,
  borderRight: 1,
  borderColor: 'divider',
  bgcolor: 'background.paper',
};

export const DAY_COLUMN_STYLES = {
  flex: '1 0 auto',
  width: MIN_DAY_COLUMN_WIDTH,
  scrollMarginTop: STICKY_AREA_HEIGHT,
  scrollMarginLeft: MEMBER_COLUMN_WIDTH,
  '&:not(:last-child)': { borderRight: 1, borderColor: 'divider' },
};
