import { DEFAULT_SETTINGS } from '../store/settingsSlice';
import { buildRecentAppsSnapshot } from './buildRecentAppsSnapshot';

const RECENT_USE = [
  ['apps', 'maps', 4000],
  ['contacts', 'ada', 3000],
  ['apps', 'mail', 2000],
  ['apps', 'maps', 1000],
].map(([sourceId, itemId, timeMs]) => ({
  sourceId,
  itemId,
  query: '',
  at: new Date(timeMs).toISOString(),
}));

function listLaunches(settings) {
  return buildRecentAppsSnapshot(RECENT_USE, {
    ...DEFAULT_SETTINGS,
    ...settings,
  }).launches;
}

test('lists each app once, with its latest launch', () => {
  expect(listLaunches()).toEqual([
    { appId: 'maps', launchedAtMs: 4000 },
    { appId: 'mail', launchedAtMs: 2000 },
  ]);
});

test('leaves out hidden apps', () => {
  expect(listLaunches({ hiddenAppIds: ['maps'] })).toMatchObject([
    { appId: 'mail' },
  ]);
});

test('lists nothing while history is off', () => {
  expect(listLaunches({ historyEnabled: false })).toEqual([]);
});
