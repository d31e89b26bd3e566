import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../Touchable';

interface BarTargetProps {
  label: string;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tap target of the bar. Without `onPress` it is a plain view, which is cheaper. */
export function BarTarget({
  label,
  onPress,
  style,
  children,
}: BarTargetProps): ReactElement {
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View aria-label={label} style={style}>
      {children}
    </View>
  );
}
