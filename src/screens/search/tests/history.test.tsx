import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderSearchApp,
} from '../../../../test/support/render';
import { submitQuery, typeQuery } from '../../../../test/support/search';
import { recordSearch } from '../../../store/searchThunks';
import { settingsChanged } from '../../../store/settingsSlice';

const recordSearches = (...queries) =>
  queries.map(query => recordSearch(query, 'google'));
const listQueries = store => store.getState().history.map(entry => entry.query);

test('the first run explains what Search does', async () => {
  await renderSearchApp();
  expect(screen.getByText('One search for everything')).toBeOnTheScreen();
});

test('a search is recorded without its prefix', async () => {
  const { store } = await renderSearchApp();
  await submitQuery('!g  black   cats ');
  expect(store.getState().history).toMatchObject([
    { query: 'black cats', engineId: 'google' },
  ]);
});

test('a recent search is repeated with a tap', async () => {
  const { services } = await renderSearchApp({
    actions: recordSearches('tides'),
  });
  await pressButton('tides');
  expect(services.phone.openedTargets).toEqual([
    { kind: 'url', value: 'https://duckduckgo.com/?q=tides' },
  ]);
});

test('one entry can be removed', async () => {
  const { store } = await renderSearchApp({
    actions: recordSearches('tides', 'trains'),
  });
  await pressButton('Remove “tides” from history');
  expect(listQueries(store)).toEqual(['trains']);
});

test('"Clear" empties the history after a confirmation', async () => {
  const { store } = await renderSearchApp({ actions: recordSearches('tides') });
  await pressButton('Clear');
  await pressButton('Clear history');
  expect(listQueries(store)).toEqual([]);
});

test('older searches are one tap away', async () => {
  await renderSearchApp({
    actions: recordSearches('oldest', 'b', 'c', 'd', 'e', 'f'),
  });
  await pressButton('All recent searches');
  expect(screen.getByText('oldest')).toBeOnTheScreen();
});

describe('with history off', () => {
  const options = { actions: [settingsChanged({ historyEnabled: false })] };

  test('a search is not recorded', async () => {
    const { store } = await renderSearchApp(options);
    await submitQuery('cats');
    expect(listQueries(store)).toEqual([]);
  });

  test('an opened app is not recorded', async () => {
    const { store } = await renderSearchApp(options);
    await pressButton('Camera');
    expect(store.getState().recentUse).toEqual([]);
  });
});

describe('in private search', () => {
  test('an opened app is not recorded', async () => {
    const { store } = await renderSearchApp();
    await pressControl('switch', 'Private search');
    await pressButton('Camera');
    expect(store.getState().recentUse).toEqual([]);
  });

  test('no suggestion is requested', async () => {
    const { services } = await renderSearchApp({
      request: { route: 'privateSearch' },
    });
    await typeQuery('gift');
    expect(services.suggestServer.requests).toEqual([]);
  });

  test('switching it off does not send the private text for suggestions', async () => {
    const { services } = await renderSearchApp({
      request: { route: 'privateSearch' },
    });
    await typeQuery('gift');
    await pressControl('switch', 'Private search');
    await advanceTime(1000);
    expect(services.suggestServer.requests).toEqual([]);
  });

  test('no analytics event is sent', async () => {
    const analytics = { trackEvent: jest.fn() };
    await renderSearchApp({
      request: { route: 'privateSearch' },
      configure: services => Object.assign(services, { analytics }),
    });
    await submitQuery('gift');
    expect(analytics.trackEvent).not.toHaveBeenCalled();
  });

  test('a web address opens in the Private Browser', async () => {
    const { services } = await renderSearchApp({
      request: { route: 'privateSearch' },
    });
    await typeQuery('example.com');
    await pressButton('Open');
    expect(services.privateBrowsing.loadedUrls).toEqual([
      'https://example.com',
    ]);
  });
});
