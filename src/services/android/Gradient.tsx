import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../views';

export default function Gradient(props: GradientProps): ReactElement {
  return <LinearGradient useAngle {...props} />;
}
