const darkColors = {
  background: '#0B0C0B',
  surface: '#161817',
  surfaceVariant: '#212422',
  outline: '#2C302D',
  onSurface: '#F3F5F3',
  onSurfaceVariant: '#A0A8A2',
  primary: '#3DDC84',
  onPrimary: '#04210F',
  primaryContainer: '#14301F',
  warning: '#F5B64A',
  warningContainer: '#33270E',
  error: '#FF8F85',
  onError: '#3B0906',
  errorContainer: '#3A1613',
  private: '#C79BFF',
  onPrivate: '#22093F',
  privateContainer: '#271A3A',
  scrim: '#000000A6',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  background: '#F3F5F2',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EDE8',
  outline: '#D9DED8',
  onSurface: '#121513',
  onSurfaceVariant: '#57605A',
  primary: '#0B7A43',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DAF2E2',
  warning: '#8A5700',
  warningContainer: '#FCEFD2',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE3E0',
  private: '#6A35B8',
  onPrivate: '#FFFFFF',
  privateContainer: '#EBDFFB',
  scrim: '#00000080',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const DARK_THEME: Theme = { isDark: true, colors: darkColors };
export const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };

/** Android resolves each family to the file of that name in assets/fonts. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
  display: {
    fontFamily: FONTS.bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  header: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 20;
export const SHEET_RADIUS = 24;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_SIZE = 48;
export const ROW_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 640;

export const SPRING = { friction: 9, tension: 100, useNativeDriver: true };
