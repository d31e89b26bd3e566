import {
  createSearchSources,
  type SearchSources,
} from './search/sources/createSearchSources';
import type { Services } from './services';
import { createStore, type AppStore } from './store/createStore';
import { startDeviceSync } from './store/deviceSync';
import { startPersistence } from './store/persistence/startPersistence';
import { createWidgetPublisher } from './widget/createWidgetPublisher';

/** Process-wide state that both roots share and that outlives their activities. */
export interface Runtime {
  services: Services;
  store: AppStore;
  sources: SearchSources;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore(services);
  startPersistence(store, services, createWidgetPublisher(services));
  startDeviceSync(store, services);
  return { services, store, sources: createSearchSources(services, store) };
}
