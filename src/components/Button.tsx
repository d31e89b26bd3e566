import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, type ColorName } from '../theme/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const COMPACT_HEIGHT = 36;

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  neutral: { background: 'surfaceVariant', content: 'onSurface' },
  danger: { background: 'errorContainer', content: 'error' },
  disabled: { background: 'surfaceVariant', content: 'onSurfaceVariant' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  /** A smaller pill for use inside a row. Its touch target keeps the full height. */
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } =
    VARIANTS[touchableProps.disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      hitSlop={isCompact ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : 0}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isCompact ? 16 : 20} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={content}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  compact: { minHeight: COMPACT_HEIGHT, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
});
