import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';

const ALPHA_80_PERCENT = 'CC';

/** Blurs the home screen by `blurRadius` where the phone can, and then lets it show through. */
export function useBackgroundColor(blurRadius: number): string {
  const { searchWindow } = useServices();
  const { colors } = useTheme();
  const [isBlurred, setIsBlurred] = useState(false);

  useEffect(() => {
    searchWindow.setBackgroundBlur(blurRadius).then(setIsBlurred);
    return () => {
      searchWindow.setBackgroundBlur(0);
    };
  }, [searchWindow, blurRadius]);

  return isBlurred && blurRadius > 0
    ? colors.background + ALPHA_80_PERCENT
    : colors.background;
}
