import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { METRICS } from '../../widget/metrics';
import { EDGE_COLORS } from '../../widget/palettes';

interface GradientEdgeProps {
  cornerRadius: number;
}

/** Lumen's edge, built as in widget_bar.xml: two clipped outlines joined by gradient lines. */
export const GradientEdge = memo(function GradientEdgeView({
  cornerRadius,
}: GradientEdgeProps): ReactElement {
  const { Gradient } = useServices().views;
  const outlineStyle = [styles.outline, { borderRadius: cornerRadius }];
  const [startColor, , endColor] = EDGE_COLORS;
  return (
    <View style={styles.edge}>
      <View style={styles.cap}>
        <View
          style={[
            outlineStyle,
            styles.startOutline,
            { borderColor: startColor },
          ]}
        />
      </View>
      <View style={styles.lines}>
        <Gradient colors={EDGE_COLORS} angle={90} style={styles.line} />
        <Gradient colors={EDGE_COLORS} angle={90} style={styles.line} />
      </View>
      <View style={styles.cap}>
        <View
          style={[outlineStyle, styles.endOutline, { borderColor: endColor }]}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  edge: { position: 'absolute', inset: 0, flexDirection: 'row' },
  cap: { width: METRICS.edgeCapWidth, overflow: 'hidden' },
  outline: {
    flex: 1,
    width: METRICS.edgeOutlineWidth,
    borderWidth: METRICS.edgeWidth,
  },
  startOutline: { alignSelf: 'flex-start' },
  endOutline: { alignSelf: 'flex-end' },
  lines: { flex: 1, justifyContent: 'space-between' },
  line: { height: METRICS.edgeWidth },
});
