import { configDeleted, configSaved } from '../../src/store/configsSlice';
import { historyCleared } from '../../src/store/historySlice';
import { recordUse, selectEngineId } from '../../src/store/searchThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { createWidgetConfig } from '../../src/widget/createWidgetConfig';
import { advanceTime, startRuntime } from '../support/render';
import { fillStorage } from '../support/storage';

const CONFIG = createWidgetConfig({ engineId: 'qwant' });
const OPEN_MAPS = recordUse({ sourceId: 'apps', itemId: 'maps', query: 'm' });

/** Starts with `CONFIG` stored, published and pinned, and one recent app. */
async function startWithWidget() {
  const context = await startRuntime({
    actions: [configSaved(CONFIG), OPEN_MAPS],
  });
  await context.services.widgets.requestPin(CONFIG.id, CONFIG.size);
  await advanceTime();
  return context;
}

/** Starts another process on the same storage and published snapshots. */
async function restartRuntime({ storage, widgets }, configure) {
  await startRuntime({
    configure(services) {
      fillStorage(services.storage, Object.fromEntries(storage.entries));
      services.widgets = widgets;
      configure?.(services);
    },
  });
  await advanceTime();
}

test.each([
  ['a failed read', ({ storage }) => (storage.failsReads = true)],
  [
    'data from a newer version',
    ({ storage }) => storage.entries.set('schemaVersion', '2'),
  ],
])('%s leaves the snapshot of a widget in place', async (_name, configure) => {
  const { services } = await startWithWidget();
  await restartRuntime(services, configure);
  expect(services.widgets.snapshots.has(CONFIG.id)).toBe(true);
});

test('a deletion that cannot be stored leaves the snapshot in place', async () => {
  const { services, store } = await startWithWidget();
  services.storage.failsWrites = true;
  store.dispatch(configDeleted(CONFIG.id));
  await advanceTime();
  expect(services.widgets.snapshots.has(CONFIG.id)).toBe(true);
});

test('the next start removes the snapshot of a config deleted just before a crash', async () => {
  const { services } = await startWithWidget();
  services.storage.entries.delete(`configs/${CONFIG.id}`);
  await restartRuntime(services);
  expect([...services.widgets.snapshots.keys()]).toEqual([null]);
});

test('a widget whose config is deleted searches with the default engine', async () => {
  const { services, store } = await startWithWidget();
  const [{ widgetId }] = services.widgets.bindings;
  expect(selectEngineId(store.getState(), widgetId)).toBe('qwant');
  store.dispatch(configDeleted(CONFIG.id));
  expect(selectEngineId(store.getState(), widgetId)).toBe('duckduckgo');
});

test.each([
  ['clearing history', historyCleared()],
  ['switching history off', settingsChanged({ historyEnabled: false })],
])('%s empties the recent-apps row', async (_name, action) => {
  const { services, store } = await startWithWidget();
  expect(services.widgets.recentAppIds).toEqual(['maps']);
  store.dispatch(action);
  await advanceTime();
  expect(services.widgets.recentAppIds).toEqual([]);
});
