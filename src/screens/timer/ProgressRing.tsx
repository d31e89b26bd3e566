import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSpring } from '../../hooks/useSpring';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../theme/theme';
import { RingHalf } from './RingHalf';

const STROKE_WIDTH = 12;

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  color: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const startSpring = useSpring();
  const [progress] = useState(() => new Animated.Value(fraction));
  useEffect(
    () => startSpring(progress, fraction),
    [fraction, progress, startSpring],
  );

  const halfProps = {
    progress,
    size,
    strokeWidth: STROKE_WIDTH,
    color: colors[color],
  };
  const cap = <View style={[styles.cap, { backgroundColor: colors[color] }]} />;
  const rotate = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '360deg'],
  });
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.track,
          { borderRadius: size / 2, borderColor: colors.outline },
        ]}
      />
      <RingHalf side="right" {...halfProps} />
      <RingHalf side="left" {...halfProps} />
      <View style={StyleSheet.absoluteFill}>{cap}</View>
      <Animated.View
        style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
      >
        {cap}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  track: { borderWidth: STROKE_WIDTH },
  cap: {
    width: STROKE_WIDTH,
    height: STROKE_WIDTH,
    alignSelf: 'center',
    borderRadius: STROKE_WIDTH / 2,
  },
});
