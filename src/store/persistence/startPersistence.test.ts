import records from '../../../test/fixtures/storageVersion1.json';
import {
  createHistoryEntry,
  flushPromises,
  loadState,
  loadStore,
  startStore,
  VERSION_1_ENTRIES,
} from '../../../test/support/storage';
import { createWidgetConfig } from '../../widget/createWidgetConfig';
import { configDeleted, configSaved } from '../configsSlice';
import { deviceStateRead } from '../deviceSlice';
import { historyCleared, historyEntryAdded } from '../historySlice';
import { retryRequested } from '../persistenceSlice';
import { recordSearch } from '../searchThunks';
import { selectIsLoading } from '../selectors';
import {
  DEFAULT_SETTINGS,
  enginePrefixChanged,
  settingsChanged,
} from '../settingsSlice';
import { waitUntilLoaded } from '../waitUntilLoaded';

const [OLDER_CONFIG, NEWER_CONFIG] = Object.keys(records)
  .filter(key => key.startsWith('configs/'))
  .map(key => records[key]);

const addSearch = query => historyEntryAdded(createHistoryEntry(query));
const listQueries = entries =>
  JSON.parse(entries.history).map(entry => entry.query);
const failReads = ({ storage }) => {
  storage.failsReads = true;
};

/** Delays every call of `storage[methodName]` until the returned function runs. */
function blockMethod(storage, methodName) {
  const method = storage[methodName];
  let unblock;
  const unblocked = new Promise(resolve => (unblock = resolve));
  storage[methodName] = jest.fn(argument =>
    unblocked.then(() => method(argument)),
  );
  return unblock;
}

describe('loading', () => {
  test('opens schema version 1', async () => {
    expect(await loadState(VERSION_1_ENTRIES)).toMatchObject({
      configs: [NEWER_CONFIG, OLDER_CONFIG],
      settings: records.settings,
      history: records.history,
      recentUse: records.recentUse,
      persistence: { loadStatus: 'loaded', corruptKinds: [] },
    });
  });

  test('writes nothing when the stored data is intact', async () => {
    const { storage } = await loadStore(undefined, services =>
      jest.spyOn(services.storage, 'setMany'),
    );
    expect(storage.setMany).not.toHaveBeenCalled();
  });

  test('gives a fresh install the default settings and a schema version', async () => {
    const { store, getEntries } = await loadStore({});
    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
    expect(getEntries().schemaVersion).toBe('1');
  });

  test('neither reads nor removes the keys of the file index', async () => {
    const { storage, getEntries } = await loadStore(
      { 'files/0': 'chunk' },
      services => jest.spyOn(services.storage, 'getItem'),
    );
    expect(storage.getItem).not.toHaveBeenCalledWith('files/0');
    expect(getEntries()['files/0']).toBe('chunk');
  });

  test('waitUntilLoaded resolves after the load, and again later', async () => {
    const { store } = startStore();
    expect(selectIsLoading(store.getState())).toBe(true);
    await waitUntilLoaded(store);
    await waitUntilLoaded(store);
    expect(store.getState().configs).toHaveLength(2);
  });
});

describe('changes made while loading', () => {
  test('are not written before the load ends', async () => {
    const { dispatchAndFlush, getEntries } = startStore(
      undefined,
      ({ storage }) => blockMethod(storage, 'getAllKeys'),
    );
    await dispatchAndFlush(addSearch('early'));
    expect(getEntries()).toEqual(VERSION_1_ENTRIES);
  });

  test('are added to the stored data', async () => {
    const { dispatchAndFlush, getEntries } = startStore();
    await dispatchAndFlush(addSearch('early'));
    expect(listQueries(getEntries())).toEqual([
      'early',
      ...listQueries(VERSION_1_ENTRIES),
    ]);
  });

  test('leave the other stored settings as they are', async () => {
    const { dispatchAndFlush, getEntries } = startStore();
    await dispatchAndFlush(
      enginePrefixChanged({ engineId: 'bing', prefix: 'ms' }),
    );
    expect(JSON.parse(getEntries().settings)).toEqual({
      ...records.settings,
      enginePrefixes: { ...records.settings.enginePrefixes, bing: 'ms' },
    });
  });

  test('record no search when the stored settings have history off', async () => {
    const { dispatchAndFlush, getEntries } = startStore({
      settings: JSON.stringify({ ...records.settings, historyEnabled: false }),
    });
    await dispatchAndFlush(recordSearch('early', 'google'));
    expect(listQueries(getEntries())).toEqual([]);
  });

  test('can clear the stored history', async () => {
    const { dispatchAndFlush, getEntries } = startStore();
    await dispatchAndFlush(historyCleared());
    expect(getEntries()).toMatchObject({ history: '[]', recentUse: '[]' });
  });
});

describe('a failed read', () => {
  test('never turns into saved defaults', async () => {
    const { dispatchAndFlush, getEntries, onSaved } = await loadStore(
      undefined,
      failReads,
    );
    await dispatchAndFlush(settingsChanged({ appTheme: 'light' }));
    expect(getEntries()).toEqual(VERSION_1_ENTRIES);
    expect(onSaved).not.toHaveBeenCalled();
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('Row too big'))],
    ['has no value', async () => null],
  ])('includes one listed key that %s', async (_name, readHistory) => {
    const { store, getEntries } = await loadStore(undefined, ({ storage }) => {
      const { getItem } = storage;
      storage.getItem = key =>
        key === 'history' ? readHistory() : getItem(key);
    });
    expect(store.getState().persistence.loadStatus).toBe('failed');
    expect(getEntries()).toEqual(VERSION_1_ENTRIES);
  });

  test.each(['suggestionsEnabled', 'historyEnabled'])(
    'leaves %s off',
    async field => {
      const { store } = await loadStore(undefined, failReads);
      expect(store.getState().settings[field]).toBe(false);
    },
  );

  test('keeps both the stored and the new configs after a retry', async () => {
    const { storage, dispatchAndFlush, getEntries } = await loadStore(
      undefined,
      failReads,
    );
    const config = createWidgetConfig({
      createdAt: '2027-03-01T00:00:00.000Z',
    });
    await dispatchAndFlush(configSaved(config));
    storage.failsReads = false;
    await dispatchAndFlush(retryRequested());
    const { configs } = await loadState(getEntries());
    expect(configs).toEqual([config, NEWER_CONFIG, OLDER_CONFIG]);
  });

  test('is retried when the app returns to the foreground', async () => {
    const { store, storage, services } = await loadStore(undefined, failReads);
    storage.failsReads = false;
    services.phone.foregroundChanges.emit(true);
    await flushPromises();
    expect(store.getState().persistence.loadStatus).toBe('loaded');
  });
});

describe('writing', () => {
  test('saves a search made just before the app leaves the foreground', async () => {
    const { store, services, getEntries } = await loadStore();
    store.dispatch(addSearch('last'));
    services.phone.foregroundChanges.emit(false);
    await flushPromises();
    expect(listQueries(getEntries())[0]).toBe('last');
  });

  test('writes only the key of the config that changed', async () => {
    const { storage, dispatchAndFlush } = await loadStore();
    const setMany = jest.spyOn(storage, 'setMany');
    const config = { ...OLDER_CONFIG, name: 'Renamed' };
    await dispatchAndFlush(configSaved(config));
    expect(setMany.mock.calls).toEqual([
      [{ [`configs/${config.id}`]: JSON.stringify(config) }],
    ]);
  });

  test('removes the key of a deleted config', async () => {
    const { dispatchAndFlush, getEntries } = await loadStore();
    await dispatchAndFlush(configDeleted(OLDER_CONFIG.id));
    expect((await loadState(getEntries())).configs).toEqual([NEWER_CONFIG]);
  });

  test('does not store device state', async () => {
    const { dispatchAndFlush, getEntries } = await loadStore();
    await dispatchAndFlush(
      deviceStateRead({ bindings: [{ widgetId: 7, configId: null }] }),
    );
    expect(getEntries()).toEqual(VERSION_1_ENTRIES);
  });

  test('combines the changes made during a write into one more write', async () => {
    const { store, storage, getEntries } = await loadStore({});
    const unblock = blockMethod(storage, 'setMany');
    ['a', 'b', 'c'].forEach(query => store.dispatch(addSearch(query)));
    unblock();
    await flushPromises();
    expect(storage.setMany).toHaveBeenCalledTimes(2);
    expect(listQueries(getEntries())).toEqual(['c', 'b', 'a']);
  });

  test('passes onSaved the stored state, after the load and each write', async () => {
    const { dispatchAndFlush, onSaved } = startStore();
    await dispatchAndFlush(settingsChanged({ appTheme: 'light' }));
    expect(
      onSaved.mock.calls.map(([state]) => state.settings.appTheme),
    ).toEqual(['dark', 'light']);
  });
});

describe('a failed write', () => {
  async function failWrite(action = addSearch('unsaved')) {
    const context = await loadStore();
    context.onSaved.mockClear();
    context.storage.failsWrites = true;
    await context.dispatchAndFlush(action);
    context.storage.failsWrites = false;
    return context;
  }

  test('is reported in the state and not passed to onSaved', async () => {
    const { store, onSaved } = await failWrite();
    expect(store.getState().persistence.hasWriteFailed).toBe(true);
    expect(onSaved).not.toHaveBeenCalled();
  });

  test.each([
    ['on request', ({ store }) => store.dispatch(retryRequested())],
    [
      'with the next change',
      ({ store }) => store.dispatch(settingsChanged({ appTheme: 'light' })),
    ],
    [
      'when the app leaves the foreground',
      ({ services }) => services.phone.foregroundChanges.emit(false),
    ],
  ])('is retried %s', async (_name, triggerRetry) => {
    const context = await failWrite();
    triggerRetry(context);
    await flushPromises();
    expect(listQueries(context.getEntries())[0]).toBe('unsaved');
    expect(context.store.getState().persistence.hasWriteFailed).toBe(false);
  });

  test('is retried for a deleted config', async () => {
    const { dispatchAndFlush, storage } = await failWrite(
      configDeleted(OLDER_CONFIG.id),
    );
    await dispatchAndFlush(retryRequested());
    expect(storage.entries.has(`configs/${OLDER_CONFIG.id}`)).toBe(false);
  });
});

test('data from a newer schema version is neither loaded nor changed', async () => {
  const entries = {
    ...VERSION_1_ENTRIES,
    schemaVersion: '2',
    history: '{"pages":[]}',
  };
  const { store, dispatchAndFlush, getEntries, onSaved } =
    await loadStore(entries);
  await dispatchAndFlush(historyCleared());
  expect(store.getState()).toMatchObject({
    configs: [],
    persistence: { loadStatus: 'newerVersion' },
  });
  expect(getEntries()).toEqual(entries);
  expect(onSaved).not.toHaveBeenCalled();
});
