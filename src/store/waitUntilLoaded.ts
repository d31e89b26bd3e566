import type { AppStore } from './createStore';
import { selectIsLoading } from './selectors';

/** Resolves once the first attempt to load stored data has ended. */
export function waitUntilLoaded(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const resolveIfLoaded = (): void => {
      if (!selectIsLoading(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(resolveIfLoaded);
    resolveIfLoaded();
  });
}
