import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, PILL_RADIUS, type ColorName } from '../theme/theme';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  iconSize?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  label,
  iconSize,
  color = 'onSurfaceVariant',
  background,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={iconSize}
        color={touchableProps.disabled ? 'outline' : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
