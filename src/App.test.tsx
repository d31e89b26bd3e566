import { act, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import {
  advanceTime,
  pressBack,
  pressButton,
  pressControl,
  renderApp,
} from '../test/support/render';
import { App } from './App';
import { createRuntime } from './runtime';
import { settingsChanged } from './store/settingsSlice';
import { DARK_THEME } from './theme/theme';

test('shows only a spinner until stored data has loaded', async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  services.storage.getAllKeys = () => new Promise(() => {});
  services.storage.getItem = () => new Promise(() => {});
  render(<App runtime={createRuntime(services)} />);
  await advanceTime();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText(/No widgets yet/)).toBeNull();
});

test.each(['Templates', 'Settings'])('opens the %s tab', async name => {
  await renderApp();
  await pressControl('tab', name);
  expect(screen.getByRole('tab', { name })).toBeSelected();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('follows the app theme', async () => {
  await renderApp({ actions: [settingsChanged({ appTheme: 'dark' })] });
  expect(screen.getByText('Your widgets')).toHaveStyle({
    color: DARK_THEME.colors.onSurface,
  });
});

test('returns to Home on Back, then leaves Back to Android', async () => {
  const { services } = await renderApp();
  await pressControl('tab', 'Templates');
  await pressBack(services);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(services.device.pressBack()).toBe(false);
});

test('leaves Back to Android after a render error in the editor', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp();
  await pressButton('New widget');
  services.views.Gradient = () => {
    throw new Error('Render failed');
  };
  await pressControl('radio', 'Lumen');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.device.pressBack()).toBe(false);
});

test('ignores Back while the search window is in front', async () => {
  const { services } = await renderApp();
  await pressButton('New widget');
  await act(async () => services.searchWindow.open());
  expect(services.device.pressBack()).toBe(false);
});
