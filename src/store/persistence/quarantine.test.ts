import fc from 'fast-check';
import records from '../../../test/fixtures/storageVersion1.json';
import {
  loadState,
  loadStore,
  VERSION_1_ENTRIES,
} from '../../../test/support/storage';
import { historyCleared, historyEntryRemoved } from '../historySlice';
import { corruptionNoticeDismissed } from '../persistenceSlice';
import { DEFAULT_SETTINGS } from '../settingsSlice';
import { parseEntries } from './storageFormat';

const CONFIG_KEY = Object.keys(records).find(key => key.startsWith('configs/'));
const TRUNCATED_CONFIG = VERSION_1_ENTRIES[CONFIG_KEY].slice(0, 40);
const PARTLY_CORRUPT_HISTORY = JSON.stringify([
  { query: 'secret' },
  ...records.history,
]);

const loadStoreWith = (entries, configure) =>
  loadStore({ ...VERSION_1_ENTRIES, ...entries }, configure);
const listQuarantinedTexts = entries =>
  Object.keys(entries)
    .filter(key => key.startsWith('quarantine/'))
    .map(key => entries[key]);

describe('a corrupt config', () => {
  test.each([
    ['malformed JSON', TRUNCATED_CONFIG],
    ['an empty value', ''],
    [
      'an invalid colour',
      JSON.stringify({ ...records[CONFIG_KEY], colorHex: 'red' }),
    ],
  ])(
    'with %s moves to the quarantine, and the rest loads',
    async (_name, text) => {
      const { store, getEntries } = await loadStoreWith({ [CONFIG_KEY]: text });
      expect(store.getState()).toMatchObject({
        configs: [{ style: 'lumen' }],
        history: records.history,
        settings: records.settings,
        persistence: { corruptKinds: ['widget'] },
      });
      expect(listQuarantinedTexts(getEntries())).toEqual([text]);
      expect(getEntries()[CONFIG_KEY]).toBeUndefined();
    },
  );

  test('is not removed when its copy cannot be written', async () => {
    const { getEntries } = await loadStoreWith(
      { [CONFIG_KEY]: TRUNCATED_CONFIG },
      ({ storage }) => {
        storage.setMany = () => Promise.reject(new Error('Disk full'));
      },
    );
    expect(getEntries()[CONFIG_KEY]).toBe(TRUNCATED_CONFIG);
  });

  test('is reported on each launch until the notice is dismissed', async () => {
    const { dispatchAndFlush, getEntries } = await loadStoreWith({
      [CONFIG_KEY]: TRUNCATED_CONFIG,
    });
    expect((await loadState(getEntries())).persistence.corruptKinds).toEqual([
      'widget',
    ]);
    await dispatchAndFlush(corruptionNoticeDismissed());
    expect((await loadState(getEntries())).persistence.corruptKinds).toEqual(
      [],
    );
  });

  test('stays in the quarantine after a relaunch and "Clear history"', async () => {
    const firstLaunch = await loadStoreWith({ [CONFIG_KEY]: TRUNCATED_CONFIG });
    const { dispatchAndFlush, getEntries } = await loadStore(
      firstLaunch.getEntries(),
    );
    await dispatchAndFlush(historyCleared());
    expect(listQuarantinedTexts(getEntries())).toEqual([TRUNCATED_CONFIG]);
  });
});

describe('corrupt history', () => {
  test('loses only the invalid entry', async () => {
    const { store, getEntries } = await loadStoreWith({
      history: PARTLY_CORRUPT_HISTORY,
    });
    expect(store.getState().history).toEqual(records.history);
    expect(listQuarantinedTexts(getEntries())).toEqual([
      PARTLY_CORRUPT_HISTORY,
    ]);
  });

  test('leaves no search behind after "Clear history" on a later launch', async () => {
    const firstLaunch = await loadStoreWith({
      history: PARTLY_CORRUPT_HISTORY,
      recentUse: '[{"query":"secret',
    });
    const { dispatchAndFlush, getEntries } = await loadStore(
      firstLaunch.getEntries(),
    );
    await dispatchAndFlush(historyCleared());
    expect(JSON.stringify(getEntries())).not.toMatch(/secret|Vienna/);
  });

  test('keeps no copy of a search that the user removes', async () => {
    const { dispatchAndFlush, getEntries } = await loadStoreWith({
      history: PARTLY_CORRUPT_HISTORY,
    });
    await dispatchAndFlush(historyEntryRemoved(records.history[0].id));
    expect(JSON.stringify(getEntries())).not.toContain(
      records.history[0].query,
    );
  });
});

describe('settings', () => {
  const { enginePrefixes } = records.settings;
  const parseSettingsWith = fields =>
    parseEntries({
      settings: JSON.stringify({ ...records.settings, ...fields }),
    });

  test.each([
    ['an invalid field', { appTheme: 'sepia' }, { appTheme: 'system' }],
    [
      'an invalid suggestions switch',
      { suggestionsEnabled: 'no' },
      { suggestionsEnabled: false },
    ],
    [
      'an invalid history switch',
      { historyEnabled: 'no' },
      { historyEnabled: false },
    ],
    [
      'an invalid prefix',
      { enginePrefixes: { ...enginePrefixes, google: 'G!' } },
      { enginePrefixes: { ...enginePrefixes, google: 'g' } },
    ],
    [
      'duplicate prefixes',
      { enginePrefixes: { ...enginePrefixes, google: 'ddg' } },
      { enginePrefixes: DEFAULT_SETTINGS.enginePrefixes },
    ],
  ])('with %s keep the rest', (_name, storedFields, expectedFields) => {
    const { slices, corruptKinds } = parseSettingsWith(storedFields);
    expect(slices.settings).toEqual({ ...records.settings, ...expectedFields });
    expect(corruptKinds).toEqual(['settings']);
  });

  test('with a missing field take its default and are not corrupt', () => {
    expect(parseSettingsWith({ hiddenAppIds: undefined })).toMatchObject({
      slices: { settings: { hiddenAppIds: [] } },
      corruptKinds: [],
    });
  });

  test.each(['{"appTheme', 'null', '[]', '7'])(
    'stored as %s are reset with suggestions and history off',
    text => {
      expect(parseEntries({ settings: text })).toMatchObject({
        slices: {
          settings: {
            ...DEFAULT_SETTINGS,
            suggestionsEnabled: false,
            historyEnabled: false,
          },
        },
        corruptKinds: ['settings'],
      });
    },
  );
});

test('an unreadable schema version is treated as the current one', async () => {
  const { store, getEntries } = await loadStoreWith({ schemaVersion: '{' });
  expect(store.getState().configs).toHaveLength(2);
  expect(getEntries()).toEqual(VERSION_1_ENTRIES);
});

test('any text under one key leaves a usable state', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(VERSION_1_ENTRIES), 'corruptionNotice'),
      fc.oneof(fc.string(), fc.json()),
      (key, text) => {
        const { slices } = parseEntries({ ...VERSION_1_ENTRIES, [key]: text });
        expect(slices.configs.length).toBeGreaterThan(0);
        expect(Object.keys(slices.settings)).toEqual(
          Object.keys(DEFAULT_SETTINGS),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
