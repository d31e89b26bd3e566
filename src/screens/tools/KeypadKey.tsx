import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { CARD_RADIUS, type ColorName } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Numerals } from './Numerals';

const SYMBOL_SIZE = 26;

const VARIANTS = {
  digit: { background: 'surface', content: 'onSurface' },
  neutral: { background: 'outline', content: 'onSurface' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  primary: { background: 'primary', content: 'onPrimary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export interface KeypadKeyProps {
  label: string;
  /** Drawn instead of `label`, as is `icon`. */
  symbol?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  onPress: () => void;
  onLongPress?: () => void;
}

export function KeypadKey({
  label,
  symbol = label,
  icon,
  variant = 'digit',
  onPress,
  onLongPress,
}: KeypadKeyProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.key, { backgroundColor: colors[background] }]}
    >
      {icon ? (
        <Icon name={icon} size={SYMBOL_SIZE} color={content} />
      ) : (
        <Numerals fontSize={SYMBOL_SIZE} color={content}>
          {symbol}
        </Numerals>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
  },
});
