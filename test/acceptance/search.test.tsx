import { screen } from '@testing-library/react-native';
import {
  enginePrefixChanged,
  settingsChanged,
} from '../../src/store/settingsSlice';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderSearchApp,
} from '../support/render';
import {
  listHeadings,
  longPressButton,
  submitQuery,
  typeQuery,
} from '../support/search';

test('acceptance check 3: a prefix routes the query to its engine', async () => {
  const { services } = await renderSearchApp({
    actions: [
      settingsChanged({ defaultEngineId: 'google' }),
      enginePrefixChanged({ engineId: 'duckduckgo', prefix: 'ddg' }),
    ],
  });
  await submitQuery('!ddg cats');
  expect(services.phone.openedTargets).toEqual([
    { kind: 'url', value: 'https://duckduckgo.com/?q=cats' },
  ]);
});

test('acceptance check 4: offline, local results appear and the web group says so', async () => {
  await renderSearchApp({ phone: { isOnline: false } });
  await typeQuery('cam');
  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Privacy' })).toBeOnTheScreen();
  expect(
    screen.getByText('Offline – suggestions unavailable'),
  ).toBeOnTheScreen();
});

test('acceptance check 5: with suggestions off there is no request and no web group', async () => {
  const { services } = await renderSearchApp({
    actions: [settingsChanged({ suggestionsEnabled: false })],
  });
  await typeQuery('wea');
  expect(services.suggestServer.requests).toEqual([]);
  expect(listHeadings()).toContain('Apps');
  expect(listHeadings()).not.toContain('Web suggestions');
});

test('acceptance check 6: without access the Files group shows "Allow file access"', async () => {
  await renderSearchApp({ phone: { deniedPermissions: ['allFiles'] } });
  await typeQuery('report');
  expect(listHeadings()).toContain('Files');
  expect(screen.getByText('Allow file access')).toBeOnTheScreen();
});

test('acceptance check 7: a found file opens in a PDF viewer', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('report');
  await pressButton('report.pdf');
  expect(services.phone.openedTargets).toEqual([
    {
      kind: 'file',
      value: '/storage/emulated/0/Download/report.pdf (application/pdf)',
    },
  ]);
});

describe('acceptance check 9: a private search', () => {
  test('adds no history entry', async () => {
    const { services, store } = await renderSearchApp();
    await typeQuery('gift');
    await longPressButton('Search the web');
    expect(services.privateBrowsing.loadedUrls).toEqual([
      'https://duckduckgo.com/?q=gift',
    ]);
    expect(store.getState().history).toEqual([]);
  });

  test('keeps no cookies after closing', async () => {
    const { services } = await renderSearchApp();
    await pressControl('switch', 'Private search');
    await submitQuery('gift');
    await advanceTime(1000);
    expect(services.privateBrowsing.cookies.size).toBe(1);
    await pressButton(/Close/);
    expect(services.privateBrowsing.cookies.size).toBe(0);
  });
});
