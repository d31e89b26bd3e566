import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { PILL_RADIUS, ROW_HEIGHT } from '../../../theme/theme';
import { LeadingIcon } from './LeadingIcon';

const BAR_WIDTHS = ['42%', '56%', '36%', '50%', '30%'] as const;

interface PlaceholderRowProps {
  index: number;
}

/** Reserves the height of a suggestion that is still loading. */
export function PlaceholderRow({ index }: PlaceholderRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View testID="suggestion-placeholder" style={styles.row}>
      <LeadingIcon name="search" />
      <View
        style={[
          styles.bar,
          { width: BAR_WIDTHS[index], backgroundColor: colors.surfaceVariant },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
  },
  bar: { height: 12, borderRadius: PILL_RADIUS },
});
