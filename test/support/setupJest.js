import 'react-native-gesture-handler/jestSetup';
import { AccessibilityInfo } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

global.requestIdleCallback = callback => setTimeout(callback, 0);

// Springs then finish at once, so tests need not wait for them.
AccessibilityInfo.isReduceMotionEnabled = async () => true;
