import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler, Platform } from 'react-native';
import NativePerchDevice from '../../specs/NativePerchDevice';
import type { DeviceService } from '../device';
import { toUnsubscribe } from './toUnsubscribe';

// The default configuration probes a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const androidDevice: DeviceService = {
  apiLevel: Number(Platform.Version),
  // A getter, so that start-up makes no call to the package manager.
  get hasRestrictedSettings() {
    return NativePerchDevice.hasRestrictedSettings();
  },
  watchConnectivity: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  onForegroundChange: listener =>
    toUnsubscribe(
      AppState.addEventListener('change', state =>
        listener(state === 'active'),
      ),
    ),
  onBackPress: listener =>
    toUnsubscribe(BackHandler.addEventListener('hardwareBackPress', listener)),
  copyText: text => Clipboard.setString(text),
  setNavigationBarDark: isDark =>
    NativePerchDevice.setNavigationBarDark(isDark),
};
