import type { Services } from './services';
import { createStore, type AppStore } from './store/createStore';
import { startDeviceSync } from './store/deviceSync';

/** Process-wide state that both roots share and that outlives their activities. */
export interface Runtime {
  services: Services;
  store: AppStore;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore(services);
  startDeviceSync(store, services);
  return { services, store };
}
