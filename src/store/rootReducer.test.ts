import { createHistoryEntry } from '../../test/support/storage';
import { createWidgetConfig } from '../widget/createWidgetConfig';
import { configEnginesChanged, configSaved } from './configsSlice';
import {
  historyCleared,
  historyEntryAdded,
  historyEntryRemoved,
} from './historySlice';
import { recentUseAdded } from './recentUseSlice';
import { rootReducer } from './rootReducer';
import {
  appHidden,
  enginePrefixChanged,
  settingsChanged,
  sourceToggled,
} from './settingsSlice';

const reduceActions = (...actions) => actions.reduce(rootReducer, undefined);
const addSearch = query => historyEntryAdded(createHistoryEntry(query));
const addUse = (itemId, query = '') =>
  recentUseAdded({
    sourceId: 'apps',
    itemId,
    query,
    at: '2027-02-01T09:00:00.000Z',
  });
const createNames = count =>
  Array.from({ length: count }, (_, index) => `name ${index}`);

describe('history', () => {
  test('drops the oldest entry beyond 200', () => {
    const { history } = reduceActions(...createNames(201).map(addSearch));
    expect(history.map(entry => entry.query)).toEqual(
      createNames(201).slice(1).reverse(),
    );
  });

  test('moves a repeated query to the front, whatever its case', () => {
    const { history } = reduceActions(
      ...['cats', 'dogs', 'Cats'].map(addSearch),
    );
    expect(history.map(entry => entry.query)).toEqual(['Cats', 'dogs']);
  });

  test('removes one entry', () => {
    const { history } = reduceActions(
      addSearch('cats'),
      addSearch('dogs'),
      historyEntryRemoved('id-cats'),
    );
    expect(history).toMatchObject([{ query: 'dogs' }]);
  });
});

describe('recent use', () => {
  test('keeps one entry for each item and query', () => {
    const { recentUse } = reduceActions(
      addUse('maps', 'm'),
      addUse('maps', 'ma'),
      addUse('maps', 'm'),
    );
    expect(recentUse.map(use => use.query)).toEqual(['m', 'ma']);
  });

  test('holds at most 200 entries', () => {
    const { recentUse } = reduceActions(
      ...createNames(201).map(name => addUse(name)),
    );
    expect(recentUse).toHaveLength(200);
  });

  test('is cleared with the history', () => {
    expect(reduceActions(addUse('maps'), historyCleared()).recentUse).toEqual(
      [],
    );
  });
});

describe('configs', () => {
  const first = createWidgetConfig({ engineId: 'google' });
  const second = createWidgetConfig({ engineId: 'google' });

  test('a saved config keeps its index', () => {
    const renamed = { ...first, name: 'Renamed' };
    const { configs } = reduceActions(
      ...[first, second, renamed].map(configSaved),
    );
    expect(configs).toEqual([second, renamed]);
  });

  test('an engine change applies only to the given ids', () => {
    const { configs } = reduceActions(
      configSaved(first),
      configSaved(second),
      configEnginesChanged([first.id], 'qwant'),
    );
    expect(configs.map(config => config.engineId)).toEqual(['google', 'qwant']);
  });
});

describe('settings', () => {
  test('an app is hidden once', () => {
    const { settings } = reduceActions(appHidden('bank'), appHidden('bank'));
    expect(settings.hiddenAppIds).toEqual(['bank']);
  });

  test('a duplicate prefix is ignored', () => {
    const { settings } = reduceActions(
      enginePrefixChanged({ engineId: 'bing', prefix: 'ddg' }),
    );
    expect(settings.enginePrefixes.bing).toBe('b');
  });

  test('enabling contacts resets contactsPromptDismissed', () => {
    const { settings } = reduceActions(
      settingsChanged({ contactsPromptDismissed: true }),
      sourceToggled({ sourceId: 'contacts', isEnabled: true }),
    );
    expect(settings.contactsPromptDismissed).toBe(false);
  });
});
