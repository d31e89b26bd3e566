import type { DeviceService } from '../../src/services/device';
import type { FakePhone } from './phone';

export interface FakeDevice extends DeviceService {
  clipboardText: string;
  isNavigationBarDark: boolean;
  /** Returns whether a listener consumed the press. */
  pressBack(): boolean;
}

export function createFakeDevice(phone: FakePhone): FakeDevice {
  let backListeners: (() => boolean)[] = [];
  const device: FakeDevice = {
    apiLevel: phone.apiLevel,
    hasRestrictedSettings: phone.isSideloaded && phone.apiLevel >= 33,
    clipboardText: '',
    isNavigationBarDark: false,
    watchConnectivity(listener) {
      listener(phone.isOnline);
      return phone.connectivityChanges.subscribe(listener);
    },
    onForegroundChange: phone.foregroundChanges.subscribe,
    onBackPress(listener) {
      backListeners = [listener, ...backListeners];
      return () => {
        backListeners = backListeners.filter(other => other !== listener);
      };
    },
    pressBack: () => backListeners.some(listener => listener()),
    copyText(text) {
      device.clipboardText = text;
    },
    setNavigationBarDark(isDark) {
      device.isNavigationBarDark = isDark;
    },
  };
  return device;
}
