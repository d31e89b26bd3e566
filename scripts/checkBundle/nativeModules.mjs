// What the bundle sees in place of the phone's native modules.

export const DISPLAY = { width: 412, height: 915, scale: 1, fontScale: 1 };

// React Native falls back to JavaScript defaults when these are absent.
const ABSENT_MODULES = [
  'NativeReactNativeFeatureFlagsCxx',
  'NativePerformanceCxx',
];
const ABSENT_FEATURE_FLAGS_MESSAGE = 'Could not access feature flag';

/**
 * A member without an override is a method that suits most callers: its result
 * resolves to an empty list and can also be removed, like a subscription.
 */
export function createGenericObject(overrides = {}) {
  const callGenericMethod = () =>
    Object.assign(Promise.resolve([]), { remove() {} });
  return new Proxy(overrides, {
    get: (target, name) =>
      name in target || name === 'then' ? target[name] : callGenericMethod,
  });
}

function createConstantsModule(constants) {
  return { getConstants: () => constants };
}

/** Only the synchronous results and callbacks that start-up depends on. */
function createOverrides({ setTimeout, clearTimeout }, reportError) {
  const scheduleIdleCallback = callback =>
    setTimeout(() => callback({ didTimeout: false, timeRemaining: () => 50 }));
  return {
    AppState: createConstantsModule({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: createConstantsModule({
      Dimensions: { window: DISPLAY, screen: DISPLAY },
    }),
    ExceptionsManager: {
      reportException({ message }) {
        if (!message.includes(ABSENT_FEATURE_FLAGS_MESSAGE)) {
          reportError(message);
        }
      },
    },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: scheduleIdleCallback,
      cancelIdleCallback: clearTimeout,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    PerchSearchWindow: {
      getState: () => ({
        request: {
          id: 1,
          route: 'search',
          widgetId: null,
          text: '',
          permission: null,
        },
        isResumed: true,
        hasFocus: true,
      }),
    },
    PlatformConstants: createConstantsModule({ Version: 36 }),
    SourceCode: createConstantsModule({
      scriptURL: 'assets://index.android.bundle',
    }),
  };
}

export function createNativeModuleProxy(timers, reportError) {
  const overrides = createOverrides(timers, reportError);
  return new Proxy(
    {},
    {
      get: (_target, name) =>
        ABSENT_MODULES.includes(name)
          ? null
          : createGenericObject(overrides[name]),
    },
  );
}
