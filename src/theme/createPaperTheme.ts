import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
} from 'react-native-paper';
import { DARK_THEME, FONTS, LIGHT_THEME, type Theme } from './theme';

/** Builds on `DefaultTheme`, since importing `MD3DarkTheme` evaluates all of Paper. */
export function createPaperTheme(
  theme: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  const inverseColors = (theme.isDark ? LIGHT_THEME : DARK_THEME).colors;
  return {
    ...DefaultTheme,
    dark: theme.isDark,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...DefaultTheme.colors,
      ...theme.colors,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
    },
  };
}
