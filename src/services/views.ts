import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  colors: string[];
  /** One stop from 0 to 1 for each colour; evenly spaced when omitted. */
  locations?: number[];
  /** Degrees clockwise from upwards, as in CSS. */
  angle: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface BottomFadeProps {
  /** Height in dp over which the content fades out. */
  fadeHeight: number;
  children: ReactElement;
}
