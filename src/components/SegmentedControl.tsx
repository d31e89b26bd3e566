import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const INSET = 4;

interface SegmentedControlProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Option>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      collapsable={false}
      style={[styles.control, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={{ top: INSET, bottom: INSET }}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && selectedStyle]}
        >
          <AppText
            variant="label"
            color={option === value ? 'onSurface' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={1.6}
          >
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', padding: INSET, borderRadius: 16 },
  segment: {
    flex: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: 12,
  },
});
