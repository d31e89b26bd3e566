import { useEffect } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';

/** Gives the system's navigation bar this window's theme while mounted. */
export function NavigationBarStyle(): null {
  const { device } = useServices();
  const { isDark } = useTheme();
  useEffect(() => {
    device.setNavigationBarDark(isDark);
    // A call made in the background can reach the other activity, or none.
    return device.onForegroundChange(isForeground => {
      if (isForeground) {
        device.setNavigationBarDark(isDark);
      }
    });
  }, [device, isDark]);
  return null;
}
