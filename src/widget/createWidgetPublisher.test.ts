import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DEFAULT_SETTINGS } from '../store/settingsSlice';
import { createWidgetConfig } from './createWidgetConfig';
import { createWidgetPublisher } from './createWidgetPublisher';

const FIRST_CONFIG = createWidgetConfig({ id: 'first' });
const SECOND_CONFIG = createWidgetConfig({ id: 'second' });
const EDITED_CONFIG = { ...SECOND_CONFIG, cornerRadius: 4 };
const LOADED_STATE = {
  configs: [FIRST_CONFIG, SECOND_CONFIG],
  recentUse: [],
  settings: DEFAULT_SETTINGS,
};

function startPublisher() {
  jest.useFakeTimers();
  const services = createFakeServices();
  const publishState = createWidgetPublisher(services);
  publishState(LOADED_STATE);
  return {
    widgets: services.widgets,
    foregroundChanges: services.phone.foregroundChanges,
    saveState: changes => publishState({ ...LOADED_STATE, ...changes }),
  };
}

async function startSettledPublisher() {
  const context = startPublisher();
  await jest.runAllTimersAsync();
  return {
    ...context,
    publishSnapshot: jest.spyOn(context.widgets, 'publishSnapshot'),
  };
}

test('publishes the default bar and each loaded config', async () => {
  const { widgets } = await startSettledPublisher();
  expect([...widgets.snapshots.keys()]).toEqual([null, 'first', 'second']);
});

test('builds no loaded snapshot before the thread is idle', () => {
  expect(startPublisher().widgets.snapshots.size).toBe(0);
});

test('publishes only the config that changed, without waiting for idle time', async () => {
  const { saveState, publishSnapshot } = await startSettledPublisher();
  saveState({ configs: [FIRST_CONFIG, EDITED_CONFIG] });
  expect(publishSnapshot.mock.calls).toMatchObject([
    ['second', { appearance: { cornerRadius: 4 } }],
  ]);
});

test('publishes nothing after an unrelated save', async () => {
  const { widgets, saveState } = await startSettledPublisher();
  const handleRedraw = jest.fn();
  widgets.onRedraw(handleRedraw);
  saveState({ settings: { ...DEFAULT_SETTINGS, appTheme: 'dark' } });
  expect(handleRedraw).not.toHaveBeenCalled();
});

test('a loaded config never overwrites a later edit', async () => {
  const { widgets, saveState } = startPublisher();
  saveState({ configs: [EDITED_CONFIG] });
  await jest.runAllTimersAsync();
  expect(widgets.snapshots.get('second').appearance.cornerRadius).toBe(4);
});

test('the default bar follows the default engine', async () => {
  const { widgets, saveState } = await startSettledPublisher();
  saveState({ settings: { ...DEFAULT_SETTINGS, defaultEngineId: 'ecosia' } });
  expect(widgets.snapshots.get(null).labels.field).toBe('Search with Ecosia');
});

test('removes the snapshot of a deleted config', async () => {
  const { widgets, saveState } = await startSettledPublisher();
  saveState({ configs: [FIRST_CONFIG] });
  expect(widgets.snapshots.has('second')).toBe(false);
});

test('publishes a deleted config again when it is restored', async () => {
  const { widgets, saveState } = await startSettledPublisher();
  saveState({ configs: [FIRST_CONFIG] });
  saveState({});
  expect(widgets.snapshots.has('second')).toBe(true);
});

test('publishes an app opened through Search', async () => {
  const { widgets, saveState } = await startSettledPublisher();
  saveState({
    recentUse: [
      {
        sourceId: 'apps',
        itemId: 'maps',
        query: '',
        at: FIRST_CONFIG.createdAt,
      },
    ],
  });
  expect(widgets.recentAppIds).toEqual(['maps']);
});

test('retries a failed write on the next save', async () => {
  const { widgets, saveState, publishSnapshot } = await startSettledPublisher();
  publishSnapshot.mockRejectedValueOnce(new Error('No space left on device'));
  saveState({ configs: [EDITED_CONFIG] });
  await jest.runAllTimersAsync();
  saveState({ configs: [EDITED_CONFIG] });
  expect(widgets.snapshots.get('second').appearance.cornerRadius).toBe(4);
});

test('retries a failed write when the app leaves the foreground', async () => {
  const { widgets, saveState, publishSnapshot, foregroundChanges } =
    await startSettledPublisher();
  publishSnapshot.mockRejectedValueOnce(new Error('No space left on device'));
  saveState({ configs: [EDITED_CONFIG] });
  await jest.runAllTimersAsync();
  foregroundChanges.emit(false);
  expect(widgets.snapshots.get('second').appearance.cornerRadius).toBe(4);
});

test('publishes loaded state when the app leaves the foreground before idle time', () => {
  const { widgets, foregroundChanges } = startPublisher();
  foregroundChanges.emit(false);
  expect([...widgets.snapshots.keys()]).toEqual([null, 'first', 'second']);
});

test('keeps waiting for idle time when the app enters the foreground', () => {
  const { widgets, foregroundChanges } = startPublisher();
  foregroundChanges.emit(true);
  expect(widgets.snapshots.size).toBe(0);
});
