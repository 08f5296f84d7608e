import { createTheme } from '@mui/material';
import { DARK_PALETTE, LIGHT_PALETTE } from '@dutytap/domain/palette';

export const RADIUS = { sm: '8px', md: '12px', lg: '16px', xl: '24px' };
export const BUTTON_ROW_STYLES = { flexWrap: 'wrap', gap: 1, '& > *': { flexGrow: { xs: 1, sm: 0 } } };

const MIN_TOUCH_SIZE = 48;

function buildPalette({ primary, onAccent, background, surface, text, divider, tones }) {
  return {
    tones,
    divider,
    primary: { main: primary, contrastText: onAccent },
    info: { main: primary, contrastText: onAccent },
    success: { main: tones.success.foreground, contrastText: onAccent },
    warning: { main: tones.warning.foreground, contrastText: onAccent },
    error: { main: tones.error.foreground, contrastText: onAccent },
    background: { default: background, paper: surface },
    text: { primary: text, secondary: tones.neutral.foreground },
  };
}

/** Returns the `sx` colors of `tone`: 'primary', 'success', 'warning', 'error' or 'neutral'. */
export function getToneStyles(tone) {
  return { color: `tones.${tone}.foreground`, bgcolor: `tones.${tone}.background` };
}

export const THEME = createTheme({
  cssVariables: true,
  colorSchemes: {
    light: { palette: buildPalette(LIGHT_PALETTE), opacity: { inputPlaceholder: 1 } },
    dark: { palette: buildPalette(DARK_PALETTE), opacity: { inputPlaceholder: 1 } },
  },
  motion: { reducedMotion: 'system' },
  shape: { borderRadius: 8 },
  typography: {
    allVariants: { letterSpacing: 0 },
    h1: { fontSize: '1.625rem', lineHeight: 1.25, fontWeight: 700 },
    h2: { fontSize: '1.125rem', lineHeight: 1.35, fontWeight: 700 },
    button: { textTransform: 'none', fontSize: '0.9375rem', lineHeight: 1.3 },
  },
  components: {
    MuiAlert: { styleOverrides: { root: { borderRadius: RADIUS.md } } },
    MuiButton: {
      defaultProps: { disableElevation: true, disableFocusRipple: true },
      styleOverrides: { root: { minHeight: MIN_TOUCH_SIZE, paddingInline: 20, borderRadius: RADIUS.xl } },
    },
    MuiButtonBase: {
      styleOverrides: {
        root: ({ theme }) => ({
          '&.Mui-focusVisible': { outline: `2px solid ${theme.vars.palette.primary.main}`, outlineOffset: 2 },
        }),
      },
    },
    MuiCard: { defaultProps: { variant: 'outlined' }, styleOverrides: { root: { borderRadius: RADIUS.lg } } },
    MuiCssBaseline: { styleOverrides: { body: { overflowWrap: 'break-word' } } },
    MuiDialog: {
      styleOverrides: {
        paperFullWidth: ({ theme }) => ({
          borderRadius: RADIUS.xl,
          [theme.breakpoints.down('sm')]: { margin: 8, width: '100%', maxHeight: 'calc(100% - 16px)' },
        }),
      },
    },
    MuiIconButton: { styleOverrides: { root: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE } } },
    MuiInputBase: {
      styleOverrides: {
        input: ({ theme }) => ({ '&::placeholder': { color: theme.vars.palette.text.secondary } }),
      },
    },
    MuiMenuItem: {
      styleOverrides: { root: { paddingBlock: 10, '&.Mui-focusVisible': { outlineOffset: -2 } } },
    },
    MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
    MuiPopover: {
      styleOverrides: { paper: ({ theme }) => ({ border: `1px solid ${theme.vars.palette.divider}` }) },
    },
    MuiTab: { styleOverrides: { root: { '&.Mui-focusVisible': { outlineOffset: -2 } } } },
    MuiTableCell: {
      styleOverrides: {
        root: ({ theme }) => ({ paddingBlock: 10, borderColor: theme.vars.palette.divider }),
        head: ({ theme }) => ({ color: theme.vars.palette.text.secondary }),
      },
    },
  },
});
