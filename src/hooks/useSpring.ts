import { createContext, useCallback, useContext } from 'react';
import { Animated } from 'react-native';
import { SPRING } from '../theme/theme';

export const ReducedMotionContext = createContext(false);

type StartSpring = (
  value: Animated.Value,
  toValue: number,
  onEnd?: () => void,
) => void;

/** Springs `value` to `toValue`, or sets it at once when motion is reduced. */
export function useSpring(): StartSpring {
  const isMotionReduced = useContext(ReducedMotionContext);
  return useCallback(
    (value, toValue, onEnd) => {
      if (isMotionReduced) {
        value.setValue(toValue);
        onEnd?.();
      } else {
        Animated.spring(value, {
          ...SPRING,
          toValue,
          overshootClamping: true,
        }).start(onEnd);
      }
    },
    [isMotionReduced],
  );
}
