import { Lucide } from '@react-native-vector-icons/lucide/static';
import type { ReactElement } from 'react';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/theme';
import type { IconName } from '../types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour outside the theme, such as a widget's. It overrides `color`. */
  tint?: string;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({
  name,
  size = 22,
  color = 'onSurface',
  tint,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Lucide name={name} size={size} color={tint ?? colors[color]} aria-hidden />
  );
}
