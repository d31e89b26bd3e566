import { act, screen } from '@testing-library/react-native';
import { SAMPLE_APPS } from '../../../../dev/sample/apps';
import {
  advanceTime,
  pressButton,
  renderSearchApp,
} from '../../../../test/support/render';
import { longPressButton, typeQuery } from '../../../../test/support/search';
import { recordUse } from '../../../store/searchThunks';

function recordLaunch(label, query) {
  return recordUse({
    sourceId: 'apps',
    itemId: SAMPLE_APPS.find(app => app.label === label).id,
    query,
  });
}

function listAppLabels() {
  return screen
    .queryAllByHintText('Long press for app options')
    .map(tile => tile.props.accessibilityLabel);
}

test('a tap launches the app', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('cam');
  await pressButton('CampSpot');
  expect(services.phone.openedTargets).toEqual([
    { kind: 'app', value: 'CampSpot' },
  ]);
});

test('Search closes after a launch', async () => {
  const { services } = await renderSearchApp();
  await pressButton('Camera');
  expect(services.searchWindow.isOpen).toBe(false);
});

test('a refused launch shows a message', async () => {
  const { services } = await renderSearchApp();
  services.phone.unhandledKinds.add('app');
  await pressButton('Camera');
  expect(
    screen.getByText('That app can’t be opened right now'),
  ).toBeOnTheScreen();
});

test('a work app is labelled as one', async () => {
  await renderSearchApp();
  await typeQuery('mail');
  expect(listAppLabels()).toEqual(['Mail', 'Mail, work app']);
});

test('an installed app appears at once', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('tide');
  act(() =>
    services.apps.setInstalledApps([{ ...SAMPLE_APPS[0], label: 'Tides' }]),
  );
  await advanceTime();
  expect(listAppLabels()).toEqual(['Tides']);
});

test('an uninstalled app disappears at once', async () => {
  await renderSearchApp();
  await typeQuery('cam');
  await longPressButton('CampSpot');
  await pressButton('Uninstall');
  expect(listAppLabels()).toEqual(['Camera', 'Door Cam']);
});

test('a system app offers no uninstall', async () => {
  await renderSearchApp();
  await longPressButton('Camera');
  expect(screen.getByRole('button', { name: 'App info' })).toBeOnTheScreen();
  expect(screen.queryByText('Uninstall')).toBeNull();
});

test('a long press leads to app info', async () => {
  const { services } = await renderSearchApp();
  await longPressButton('Camera');
  await pressButton('App info');
  expect(services.phone.openedTargets).toEqual([
    { kind: 'appInfo', value: 'Camera' },
  ]);
});

test('a hidden app is left out', async () => {
  await renderSearchApp();
  await typeQuery('cam');
  await longPressButton('Camera');
  await pressButton('Hide from search');
  expect(listAppLabels()).toEqual(['CampSpot', 'Door Cam']);
});

test('the empty query suggests the most recently used apps first', async () => {
  await renderSearchApp({
    actions: [recordLaunch('Trains', ''), recordLaunch('Notes', 'no')],
  });
  expect(listAppLabels()).toEqual([
    'Notes',
    'Trains',
    'Bank',
    'Browser',
    'Calculator',
  ]);
});

test('the app last opened for a query outranks a more recently used one', async () => {
  await renderSearchApp({
    actions: [recordLaunch('CampSpot', 'Ca'), recordLaunch('Calendar', 'cale')],
  });
  await typeQuery('ca');
  expect(listAppLabels().slice(0, 3)).toEqual([
    'CampSpot',
    'Calendar',
    'Calculator',
  ]);
});

test('recent use does not lift an app above a better tier', async () => {
  await renderSearchApp({ actions: [recordLaunch('Door Cam', 'cam')] });
  await typeQuery('cam');
  expect(listAppLabels()).toEqual(['Camera', 'CampSpot', 'Door Cam']);
});

test('the app search button lists every app', async () => {
  await renderSearchApp({ request: { route: 'appSearch' } });
  expect(listAppLabels()).toHaveLength(SAMPLE_APPS.length);
});
