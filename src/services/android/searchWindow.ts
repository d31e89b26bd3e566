import NativePerchSearchWindow from '../../specs/NativePerchSearchWindow';
import type { SearchWindowService, SearchWindowState } from '../searchWindow';
import { toUnsubscribe } from './toUnsubscribe';

let cachedState: SearchWindowState | undefined;

/**
 * Rereads Kotlin on each call, since a new root can render before the change
 * event arrives. The state and its request keep their identity while unchanged.
 */
function getState(): SearchWindowState {
  const state = NativePerchSearchWindow.getState() as SearchWindowState;
  if (cachedState?.request.id !== state.request.id) {
    cachedState = state;
  } else if (
    cachedState.isResumed !== state.isResumed ||
    cachedState.hasFocus !== state.hasFocus
  ) {
    cachedState = { ...state, request: cachedState.request };
  }
  return cachedState;
}

export const androidSearchWindow: SearchWindowService = {
  getState,
  onStateChange: listener =>
    toUnsubscribe(NativePerchSearchWindow.onStateChange(listener)),
  open: () => NativePerchSearchWindow.open(),
  finish: () => NativePerchSearchWindow.finish(),
  setBackgroundBlur: radius =>
    NativePerchSearchWindow.setBackgroundBlur(radius),
  setSecure: isSecure => NativePerchSearchWindow.setSecure(isSecure),
};
