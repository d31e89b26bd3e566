import { setImmediate as waitForMicrotasks } from 'node:timers/promises';
import vm from 'node:vm';
import { createFabricRenderer } from './fabricRenderer.mjs';
import { createNativeModuleProxy } from './nativeModules.mjs';

const ROOT_COMPONENT_NAME = 'PerchSearch';
const SIMULATED_DURATION_MS = 3000;
const FRAME_DURATION_MS = 16;

/** Timers on a simulated clock, so that the result does not depend on load. */
function createClock() {
  const pendingTimers = new Map();
  let currentTime = 0;
  let lastId = 0;

  function scheduleTimer(callback, delay = 0) {
    lastId += 1;
    pendingTimers.set(lastId, { callback, dueTime: currentTime + delay });
    return lastId;
  }
  const cancelTimer = id => pendingTimers.delete(id);

  return {
    timers: {
      setTimeout: scheduleTimer,
      clearTimeout: cancelTimer,
      requestAnimationFrame: callback =>
        scheduleTimer(() => callback(currentTime)),
      cancelAnimationFrame: cancelTimer,
    },
    async advanceTo(endTime) {
      for (; currentTime < endTime; currentTime += FRAME_DURATION_MS) {
        for (const [id, { callback, dueTime }] of [...pendingTimers]) {
          if (dueTime <= currentTime && cancelTimer(id)) {
            callback();
          }
        }
        await waitForMicrotasks();
      }
    },
  };
}

/** Wraps Metro's `__d` as the bundle assigns it, to see which factories run. */
function recordEvaluatedIds(globals) {
  const evaluatedIds = new Set();
  let defineModule;
  const defineRecordedModule = (factory, id, ...rest) => {
    const recordedFactory = (...args) => {
      evaluatedIds.add(id);
      return factory(...args);
    };
    defineModule(recordedFactory, id, ...rest);
  };
  Object.defineProperty(globals, '__d', {
    get: () => defineRecordedModule,
    set: value => {
      defineModule = value;
    },
  });
  return evaluatedIds;
}

/** Runs the bundle and starts the root that SearchActivity starts. */
export async function openSearch({ code, modules }) {
  const errors = [];
  const reportError = error => errors.push(error?.stack ?? String(error));
  const clock = createClock();
  const renderer = createFabricRenderer(clock.timers);
  const globals = {
    ...clock.timers,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: renderer.uiManager,
    nativeLoggingHook() {},
    nativeModuleProxy: createNativeModuleProxy(clock.timers, reportError),
  };
  const evaluatedIds = recordEvaluatedIds(globals);

  process.on('unhandledRejection', reportError);
  vm.runInNewContext(code, globals, { filename: 'index.android.bundle' });
  globals.RN$AppRegistry.runApplication(ROOT_COMPONENT_NAME, {
    rootTag: 1,
    fabric: true,
    initialProps: {},
  });
  await clock.advanceTo(SIMULATED_DURATION_MS);
  process.off('unhandledRejection', reportError);

  return {
    errors,
    evaluatedModules: modules.filter(({ id }) => evaluatedIds.has(id)),
    viewNames: renderer.listCommittedViewNames(),
  };
}
