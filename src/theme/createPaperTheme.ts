import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { DARK_THEME, FONTS, LIGHT_THEME, type Theme } from './theme';

export function createPaperTheme(
  theme: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  const baseTheme = theme.isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = (theme.isDark ? LIGHT_THEME : DARK_THEME).colors;
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      ...theme.colors,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
    },
  };
}
