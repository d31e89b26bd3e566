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
