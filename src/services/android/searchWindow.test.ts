import NativePerchSearchWindow from '../../specs/NativePerchSearchWindow';
import { androidSearchWindow } from './searchWindow';

jest.mock('../../specs/NativePerchSearchWindow', () => ({
  getState: jest.fn(),
  onStateChange:
    require('../../../test/support/nativeEvent').createNativeEvent(),
}));

/** Like the bridge, the mock returns a new object on each call. */
function setNativeState(request, flags = {}) {
  NativePerchSearchWindow.getState.mockImplementation(() => ({
    request: { route: 'search', ...request },
    isResumed: true,
    hasFocus: true,
    ...flags,
  }));
}

test('returns the same object while nothing changes', () => {
  setNativeState({ id: 1 });

  expect(androidSearchWindow.getState()).toBe(androidSearchWindow.getState());
});

test('returns a new request before its event arrives', () => {
  setNativeState({ id: 2 });
  androidSearchWindow.getState();

  setNativeState({ id: 3, route: 'timer' });

  expect(androidSearchWindow.getState().request.route).toBe('timer');
});

test.each(['isResumed', 'hasFocus'])(
  'keeps the request object when %s changes',
  flag => {
    setNativeState({ id: 4 });
    const { request } = androidSearchWindow.getState();

    setNativeState({ id: 4 }, { [flag]: false });
    const state = androidSearchWindow.getState();

    expect(state[flag]).toBe(false);
    expect(state.request).toBe(request);
  },
);

test('notifies a subscriber of a change', () => {
  const listener = jest.fn();
  androidSearchWindow.onStateChange(listener);

  NativePerchSearchWindow.onStateChange.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
