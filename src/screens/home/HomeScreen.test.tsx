import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../test/support/render';
import { configSaved } from '../../store/configsSlice';
import { settingsChanged } from '../../store/settingsSlice';
import { createWidgetConfig } from '../../widget/createWidgetConfig';

function renderHome(names = ['Everyday'], options = {}) {
  const actions = names.map(name => configSaved(createWidgetConfig({ name })));
  return renderApp({ actions, ...options });
}

test('pins a default bar with the default engine from the empty state', async () => {
  const { services, store } = await renderApp({
    actions: [settingsChanged({ defaultEngineId: 'qwant' })],
  });
  await pressButton('Add to home screen');

  const [config] = store.getState().configs;
  expect(config.engineId).toBe('qwant');
  expect(services.widgets.bindings).toMatchObject([{ configId: config.id }]);
});

test('gives instructions when the launcher cannot pin', async () => {
  await renderHome(['Everyday'], { phone: { apiLevel: 25 } });
  await pressButton('Add Everyday to home');
  expect(screen.getByText(/Choose “Everyday”/)).toBeOnTheScreen();
});

test('gives instructions when the pin request fails', async () => {
  const { services } = await renderHome();
  services.widgets.requestPin = () => Promise.reject(new Error('No activity'));
  await pressButton('Add Everyday to home');
  expect(screen.getByText('Add it from your home screen')).toBeOnTheScreen();
});

test('keeps a config whose widget is removed from the home screen', async () => {
  const { services } = await renderHome();
  await pressButton('Add Everyday to home');
  act(() => services.widgets.removeWidget(1));
  await advanceTime();

  expect(screen.queryByText('On home screen')).toBeNull();
  expect(screen.getByText('Add to home')).toBeOnTheScreen();
});

test('duplicates a config', async () => {
  const { store } = await renderHome();
  await pressButton('More for Everyday');
  await pressButton('Duplicate');
  expect(store.getState().configs.map(config => config.name)).toEqual([
    'Everyday copy',
    'Everyday',
  ]);
});

test('deletes a config only after confirmation', async () => {
  const { store } = await renderHome();
  await pressButton('More for Everyday');
  await pressButton('Delete');
  expect(store.getState().configs).toHaveLength(1);

  await pressButton('Delete');
  expect(store.getState().configs).toEqual([]);
});

test('opens Search', async () => {
  const { services } = await renderHome();
  await pressButton('Open search');
  expect(services.searchWindow.isOpen).toBe(true);
});

test('mounts only a few cards of 100 configs', async () => {
  await renderHome(Array.from({ length: 100 }, (_, index) => `Bar ${index}`));
  expect(screen.getAllByLabelText(/^Edit Bar/).length).toBeLessThan(15);
});

test('does not claim to be empty after a failed read', async () => {
  await renderHome([], {
    configure: services => (services.storage.failsReads = true),
  });
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText(/No widgets yet/)).toBeNull();
});

test('shows the ad slot', async () => {
  const AdSlot = ({ placement }) => <Text>Ad on {placement}</Text>;
  await renderHome([], { configure: services => (services.AdSlot = AdSlot) });
  expect(screen.getByText('Ad on home')).toBeOnTheScreen();
});
