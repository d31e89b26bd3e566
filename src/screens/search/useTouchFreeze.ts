import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

type TouchHandlers = Pick<
  ViewProps,
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'
>;

/**
 * Returns `value`, frozen while a finger is down on the view that has the
 * handlers. A change of `resetKey` ends the freeze, in case a touch never ends.
 */
export function useTouchFreeze<Value>(
  value: Value,
  resetKey: string,
): [Value, TouchHandlers] {
  const [frozen, setFrozen] = useState<{
    value: Value;
    resetKey: string;
  } | null>(null);
  if (frozen && frozen.resetKey !== resetKey) {
    setFrozen(null);
  }
  const shownValue = frozen?.value ?? value;

  return [
    shownValue,
    {
      onTouchStart: () => setFrozen({ value: shownValue, resetKey }),
      onTouchEnd: ({ nativeEvent }: GestureResponderEvent) => {
        if (nativeEvent.touches.length === 0) {
          setFrozen(null);
        }
      },
      onTouchCancel: () => setFrozen(null),
    },
  ];
}
