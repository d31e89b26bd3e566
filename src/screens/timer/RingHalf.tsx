import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

interface RingHalfProps {
  side: 'left' | 'right';
  progress: Animated.Value;
  size: number;
  strokeWidth: number;
  color: string;
}

/** A semicircle that rotates clockwise into a window over one half of the ring. */
export function RingHalf({
  side,
  progress,
  size,
  strokeWidth,
  color,
}: RingHalfProps): ReactElement {
  const radius = size / 2;
  const isRight = side === 'right';
  const windowLeft = isRight ? radius : 0;
  const rotate = progress.interpolate({
    inputRange: isRight ? [0, 0.5] : [0.5, 1],
    outputRange: isRight ? ['0deg', '180deg'] : ['180deg', '360deg'],
    extrapolate: 'clamp',
  });
  const halfSize = { width: radius, height: size };
  const fullSize = { width: size, height: size };
  return (
    <View style={[styles.clip, halfSize, { left: windowLeft }]}>
      <Animated.View
        style={[fullSize, { left: -windowLeft, transform: [{ rotate }] }]}
      >
        <View style={[styles.clip, halfSize]}>
          <View
            style={[
              fullSize,
              {
                borderRadius: radius,
                borderWidth: strokeWidth,
                borderColor: color,
              },
            ]}
          />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
});
