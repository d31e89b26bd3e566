import type { Unsubscribe } from '../types/subscription';
import type { AppStore, RootState } from './createStore';

/** Calls `listener` each time the value that `select` returns changes. */
export function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}

/** Runs `start` with the selected value, and stops and reruns it on each change. */
export function restartOnChange<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  start: (value: Value) => Unsubscribe | null,
): Unsubscribe {
  let stop = start(select(store.getState()));
  const stopWatching = watchState(store, select, value => {
    stop?.();
    stop = start(value);
  });
  return () => {
    stopWatching();
    stop?.();
  };
}
