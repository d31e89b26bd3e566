import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createStore } from '../../src/store/createStore';
import { startPersistence } from '../../src/store/persistence/startPersistence';
import version1Records from '../fixtures/storageVersion1.json';

/** What schema version 1 wrote, as raw text by key. The fixture must never change. */
export const VERSION_1_ENTRIES = Object.fromEntries(
  Object.entries(version1Records).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]),
);

export function fillStorage(storage, entries) {
  Object.entries(entries).forEach(([key, text]) =>
    storage.entries.set(key, text),
  );
}

/** Runs pending promises. Timers stay stopped, as in a paused activity. */
export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate);
}

/** Starts persistence on `entries`. `configure` changes the fakes before the load. */
export function startStore(entries = VERSION_1_ENTRIES, configure = undefined) {
  jest.useFakeTimers();
  const services = createFakeServices();
  fillStorage(services.storage, entries);
  configure?.(services);
  const store = createStore(services);
  const onSaved = jest.fn();
  startPersistence(store, services, onSaved);
  return {
    store,
    services,
    onSaved,
    storage: services.storage,
    getEntries: () => Object.fromEntries(services.storage.entries),
    async dispatchAndFlush(action) {
      store.dispatch(action);
      await flushPromises();
    },
  };
}

export async function loadStore(entries = undefined, configure = undefined) {
  const context = startStore(entries, configure);
  await flushPromises();
  return context;
}

/** The state that the next launch finds in `entries`. */
export async function loadState(entries) {
  const { store } = await loadStore(entries);
  return store.getState();
}

export function createHistoryEntry(query) {
  return {
    id: `id-${query}`,
    query,
    engineId: 'google',
    at: '2027-02-01T09:00:00.000Z',
  };
}
