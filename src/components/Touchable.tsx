import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSpring } from '../hooks/useSpring';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'onPressIn' | 'onPressOut' | 'style'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shrinks and dims while pressed. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const startSpring = useSpring();
  const [pressProgress] = useState(() => new Animated.Value(0));
  const [pressStyle] = useState(() => ({
    opacity: pressProgress.interpolate({
      inputRange: [0, 1],
      outputRange: [1, 0.7],
    }),
    transform: [
      {
        scale: pressProgress.interpolate({
          inputRange: [0, 1],
          outputRange: [1, 0.97],
        }),
      },
    ],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => startSpring(pressProgress, 1)}
      onPressOut={() => startSpring(pressProgress, 0)}
      style={[style, pressStyle]}
    />
  );
}
