import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useSearchWindowState } from '../../hooks/useSearchWindowState';
import { useTheme } from '../../hooks/useTheme';

/** `<StatusBar>` resets the style when it unmounts, which could reach the other activity. */
export function StatusBarStyle(): null {
  const { isDark } = useTheme();
  const { isResumed } = useSearchWindowState();
  useEffect(() => {
    if (isResumed) {
      StatusBar.setBarStyle(isDark ? 'light-content' : 'dark-content');
    }
  }, [isDark, isResumed]);
  return null;
}
