import type { Unsubscribe } from '../types/subscription';

export interface DeviceService {
  readonly apiLevel: number;
  /** True when Android restricts accessibility and notification access for this install. */
  readonly hasRestrictedSettings: boolean;
  /** Reports the current connectivity, then each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Reports when any activity of the app resumes (true) or pauses (false). */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** The listener added last runs first, and returns true to consume the press. */
  onBackPress(listener: () => boolean): Unsubscribe;
  copyText(text: string): void;
  /** Themes the navigation bar of the activity that resumed last. */
  setNavigationBarDark(isDark: boolean): void;
}
