import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import {
  TEXT_VARIANTS,
  type ColorName,
  type TextVariant,
} from '../theme/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
    />
  );
}
