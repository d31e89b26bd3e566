import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 560;

/** True when landscape or large text leaves no height for decoration. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
