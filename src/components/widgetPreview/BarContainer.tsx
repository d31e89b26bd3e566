import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { METRICS } from '../../widget/metrics';
import { useBar } from './barContext';

interface BarContainerProps {
  /** Draws the opaque shape of a toggle that is on. */
  isHighlighted?: boolean;
  /** Surrounds the icon instead of filling the cell. */
  isCompact?: boolean;
}

/** The tonal shape behind the field or a button. */
export function BarContainer({
  isHighlighted = false,
  isCompact = false,
}: BarContainerProps): ReactElement {
  const { snapshot, palette } = useBar();
  const { containerRadius, opacity } = snapshot.appearance;
  return (
    <View
      style={[
        isCompact ? styles.compact : styles.container,
        { borderRadius: containerRadius },
        isHighlighted
          ? { backgroundColor: palette.content }
          : { backgroundColor: palette.container, opacity },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: METRICS.containerInset },
  compact: {
    position: 'absolute',
    width: METRICS.highlightSize,
    height: METRICS.highlightSize,
  },
});
