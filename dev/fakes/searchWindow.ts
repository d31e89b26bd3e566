import type {
  SearchWindowService,
  SearchWindowState,
} from '../../src/services/searchWindow';
import type { LaunchRequest } from '../../src/types/launch';
import { createEmitter } from '../../src/utils/createEmitter';
import type { FakePhone } from './phone';

export interface FakeSearchWindow extends SearchWindowService {
  isOpen: boolean;
  isSecure: boolean;
  blurRadius: number;
  /** Delivers an intent, as the widget or another app does. */
  launch(request?: Partial<LaunchRequest>): void;
  setResumed(isResumed: boolean): void;
}

const BLANK_REQUEST: LaunchRequest = {
  id: 0,
  route: 'search',
  widgetId: null,
  text: '',
  permission: null,
};

export function createFakeSearchWindow(phone: FakePhone): FakeSearchWindow {
  const changes = createEmitter();
  let state: SearchWindowState = {
    request: BLANK_REQUEST,
    isResumed: false,
    hasFocus: false,
  };

  const searchWindow: FakeSearchWindow = {
    isOpen: false,
    isSecure: false,
    blurRadius: 0,
    getState: () => state,
    onStateChange: changes.subscribe,
    launch(request) {
      state = {
        ...state,
        request: { ...BLANK_REQUEST, ...request, id: state.request.id + 1 },
      };
      searchWindow.isOpen = true;
      searchWindow.setResumed(true);
    },
    setResumed(isResumed) {
      state = { ...state, isResumed, hasFocus: isResumed };
      changes.emit();
      phone.foregroundChanges.emit(isResumed);
    },
    open: () => searchWindow.launch(),
    finish() {
      searchWindow.isOpen = false;
      searchWindow.setResumed(false);
    },
    async setBackgroundBlur(radius) {
      searchWindow.blurRadius = phone.apiLevel >= 31 ? radius : 0;
      changes.emit();
      return searchWindow.blurRadius > 0;
    },
    setSecure(isSecure) {
      searchWindow.isSecure = isSecure;
    },
  };
  return searchWindow;
}
