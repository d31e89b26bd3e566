import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../theme/theme';
import type { IconName } from '../types/icon';

interface TabButtonProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  icon,
  label,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        {
          backgroundColor: colors[isSelected ? 'primaryContainer' : 'surface'],
        },
      ]}
    >
      <Icon name={icon} color={isSelected ? 'primary' : 'onSurfaceVariant'} />
      {isSelected && (
        <AppText variant="label" color="primary" maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    borderRadius: PILL_RADIUS,
  },
});
