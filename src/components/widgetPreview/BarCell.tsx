import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { METRICS } from '../../widget/metrics';
import type { WidgetRow } from '../../widget/snapshot';
import { BarContainer } from './BarContainer';
import { BarTarget } from './BarTarget';

interface BarCellProps {
  row: WidgetRow;
  label: string;
  isHighlighted?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** The space of one button, recent app or paging slot in `row`. */
export function BarCell({
  row,
  label,
  isHighlighted = false,
  onPress,
  children,
}: BarCellProps): ReactElement {
  const isWide = row.kind === 'buttons' || row.kind === 'recentApps';
  // In the field row, the container belongs to the field.
  const hasContainer = row.hasContainer && row.kind === 'buttons';
  return (
    <BarTarget
      label={label}
      onPress={onPress}
      style={[styles.cell, isWide ? styles.wide : styles.narrow]}
    >
      {(isHighlighted || hasContainer) && (
        <BarContainer isHighlighted={isHighlighted} isCompact={!hasContainer} />
      )}
      {children}
    </BarTarget>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  wide: { flex: 1 },
  narrow: { width: METRICS.slotWidth },
});
