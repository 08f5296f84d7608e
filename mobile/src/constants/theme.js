import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE } from '@dutytap/domain/palette';

export const SPACING = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 };
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24 };
export const MIN_TOUCH_SIZE = 48;
export const DISABLED_OPACITY = 0.5;
export const PRESSED_OPACITY = 0.6;

/** The limit of the system font scale for text in a fixed-width cell, such as a day of the week strip. */
export const MAX_CELL_FONT_SCALE = 1.3;

/** The same in both themes. ON_GRADIENT_COLOR has a contrast of at least 4.5:1 on each. */
export const GRADIENTS = {
  primary: ['#1976D2', '#0D47A1'],
  success: ['#2E7D32', '#1B5E20'],
  error: ['#D13F12', '#A52A0A'],
};
export const ON_GRADIENT_COLOR = '#FFFFFF';
export const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function buildFonts(baseFonts) {
  const fonts = Object.fromEntries(
    Object.entries(baseFonts).map(([variant, font]) => [variant, { ...font, letterSpacing: 0 }]),
  );
  return {
    ...fonts,
    displayMedium: { ...fonts.displayMedium, fontWeight: '700' },
    displaySmall: { ...fonts.displaySmall, fontWeight: '700' },
    headlineLarge: { ...fonts.headlineLarge, fontWeight: '700' },
    headlineSmall: { ...fonts.headlineSmall, fontSize: 22, lineHeight: 28, fontWeight: '700' },
    titleLarge: { ...fonts.titleLarge, fontSize: 18, lineHeight: 24, fontWeight: '700' },
  };
}

/** Extends a Paper theme with `tones` (foreground and background pairs) and `backgroundGradient`. */
function buildTheme(baseTheme, palette) {
  const { primary, onAccent, surface, text, tones } = palette;
  return {
    ...baseTheme,
    tones,
    backgroundGradient: [palette.backgroundTop, palette.background],
    fonts: buildFonts(baseTheme.fonts),
    colors: {
      ...baseTheme.colors,
      primary,
      onPrimary: onAccent,
      primaryContainer: tones.primary.background,
      onPrimaryContainer: tones.primary.foreground,
      secondary: primary,
      secondaryContainer: tones.primary.background,
      onSecondaryContainer: tones.primary.foreground,
      error: tones.error.foreground,
      onError: onAccent,
      background: palette.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: tones.neutral.background,
      onSurfaceVariant: tones.neutral.foreground,
      outline: palette.outline,
      outlineVariant: palette.divider,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      breakMarker: palette.breakMarker,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_PALETTE);
