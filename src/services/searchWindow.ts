import type { LaunchRequest } from '../types/launch';
import type { Unsubscribe } from '../types/subscription';

export interface SearchWindowState {
  request: LaunchRequest;
  isResumed: boolean;
  hasFocus: boolean;
}

/** SearchActivity, the translucent window over the home screen. */
export interface SearchWindowService {
  /** Returns the same object until the state changes. */
  getState(): SearchWindowState;
  onStateChange(listener: () => void): Unsubscribe;
  /** Opens the window from the main app. */
  open(): void;
  finish(): void;
  /** Blurs what is behind the window. Resolves false when the device cannot. */
  setBackgroundBlur(radius: number): Promise<boolean>;
  /** Blocks screenshots and the recents thumbnail. */
  setSecure(isSecure: boolean): void;
}
