import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { BottomFadeProps, GradientProps } from '../../src/services/views';

export function FakeGradient({
  colors,
  locations,
  angle,
  style,
  children,
}: GradientProps): ReactElement {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const cssStyle = {
    backgroundImage: `linear-gradient(${angle}deg, ${stops.join(', ')})`,
  };
  return <View style={[style, cssStyle as ViewStyle]}>{children}</View>;
}

export function FakeBottomFade({
  fadeHeight,
  children,
}: BottomFadeProps): ReactElement {
  const cssStyle = {
    maskImage: `linear-gradient(black calc(100% - ${fadeHeight}px), transparent)`,
  };
  return <View style={[styles.fill, cssStyle as ViewStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
