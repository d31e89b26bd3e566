import { act, screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/support/pressButtons';
import { advanceTime, renderSearchApp } from '../../../test/support/render';

const renderTimer = options =>
  renderSearchApp({ request: { route: 'timer' }, ...options });

test('cannot start at zero', async () => {
  await renderTimer();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('counts down from the typed duration', async () => {
  await renderTimer();
  await pressButtons('1', '3', '5', 'Backspace', '0', 'Start');
  await advanceTime(2000);
  expect(screen.getByText('01:28')).toBeOnTheScreen();
});

test('a digit replaces a preset', async () => {
  await renderTimer();
  await pressButtons('25 min', '7');
  expect(screen.getByLabelText('Duration: 0 min 7 sec')).toBeOnTheScreen();
});

test('does not count while paused', async () => {
  await renderTimer();
  await pressButtons('1 min', 'Start', 'Pause');
  await advanceTime(10_000);
  await pressButtons('Resume');
  await advanceTime(1000);
  expect(screen.getByText('00:59')).toBeOnTheScreen();
});

test('Reset returns to the last duration', async () => {
  await renderTimer();
  await pressButtons('3 min', 'Start', 'Reset');
  expect(screen.getByLabelText('Duration: 3 min 0 sec')).toBeOnTheScreen();
});

test('finishes at zero and can restart', async () => {
  await renderTimer();
  await pressButtons('2', 'Start');
  await advanceTime(2000);
  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  await pressButtons('Restart');
  expect(screen.getByText('00:02')).toBeOnTheScreen();
});

test('shows a timer that started before the screen opened', async () => {
  await renderTimer({
    async configure({ timer }) {
      await timer.start(300_000);
      jest.advanceTimersByTime(120_000);
    },
  });
  expect(screen.getByText('03:00')).toBeOnTheScreen();
});

test('follows a reset from the notification', async () => {
  const { services } = await renderTimer();
  await pressButtons('1 min', 'Start');
  await services.timer.reset();
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('does not poll while the window is paused', async () => {
  const { services } = await renderTimer();
  await pressButtons('1 min', 'Start');
  await act(async () => services.searchWindow.setResumed(false));
  const getState = jest.spyOn(services.timer, 'getState');
  await advanceTime(5000);
  expect(getState).not.toHaveBeenCalled();
});

test('offers notifications, then exact alarms, through the Permission Sheet', async () => {
  await renderTimer({
    phone: { deniedPermissions: ['notifications', 'exactAlarms'] },
  });
  await pressButtons('Allow notifications', 'Allow');
  await pressButtons('Allow exact alarms', 'Open system settings');
  expect(screen.queryByText(/without/)).toBeNull();
});

test('keeps the entry and says so when starting fails', async () => {
  const { services } = await renderTimer();
  jest
    .spyOn(services.timer, 'start')
    .mockRejectedValue(new Error('start failed'));
  await pressButtons('5 min', 'Start');
  expect(screen.getByText(/didn’t respond/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration: 5 min 0 sec')).toBeOnTheScreen();
});

test('retries a failed read', async () => {
  await renderTimer({
    configure: ({ timer }) =>
      jest
        .spyOn(timer, 'getState')
        .mockRejectedValueOnce(new Error('read failed')),
  });
  await pressButtons('Try again');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
