import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState, DeviceEventEmitter } from 'react-native';
import NativePerchDevice from '../../specs/NativePerchDevice';
import { androidDevice } from './device';

jest.mock('../../specs/NativePerchDevice', () => ({
  hasRestrictedSettings: () => true,
  setNavigationBarDark: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("turns off NetInfo's reachability probe", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  androidDevice.watchConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('reports a pause and a resume', () => {
  const listener = jest.fn();
  androidDevice.onForegroundChange(listener);

  const [, emitState] = AppState.addEventListener.mock.lastCall;
  emitState('background');
  emitState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('gives Back to the newest listener that is still subscribed', () => {
  const [oldest, middle, newest] = [1, 2, 3].map(() => jest.fn(() => true));
  androidDevice.onBackPress(oldest);
  androidDevice.onBackPress(middle);
  androidDevice.onBackPress(newest)();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect([oldest, middle, newest].map(({ mock }) => mock.calls.length)).toEqual(
    [0, 1, 0],
  );
});

test('copies text to the clipboard', () => {
  androidDevice.copyText('43.2');

  expect(Clipboard.setString).toHaveBeenCalledWith('43.2');
});

test('reads the install restriction from Kotlin', () => {
  expect(androidDevice.hasRestrictedSettings).toBe(true);
});

test("passes the navigation bar's theme to Kotlin", () => {
  androidDevice.setNavigationBarDark(true);

  expect(NativePerchDevice.setNavigationBarDark).toHaveBeenCalledWith(true);
});
