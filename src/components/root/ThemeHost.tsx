import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { ReducedMotionContext } from '../../hooks/useSpring';
import { ThemeContext } from '../../hooks/useTheme';
import { createPaperTheme } from '../../theme/createPaperTheme';
import { DARK_THEME, LIGHT_THEME } from '../../theme/theme';
import type { ThemeMode } from '../../types/settings';

interface ThemeHostProps {
  themeMode: ThemeMode;
  children: ReactNode;
}

export function ThemeHost({
  themeMode,
  children,
}: ThemeHostProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>
        <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
