import { act, screen } from '@testing-library/react-native';
import { pressButton, renderComponent } from '../../test/support/render';
import { fillStorage } from '../../test/support/storage';
import { settingsChanged } from '../store/settingsSlice';
import { StorageNotice } from './StorageNotice';

function renderNotice(configureStorage) {
  return renderComponent(<StorageNotice />, {
    configure: ({ storage }) => configureStorage?.(storage),
  });
}

test('shows nothing when storage works', async () => {
  await renderNotice();
  expect(screen.queryByText(/./)).toBeNull();
});

test('shows a failed read until a retry succeeds', async () => {
  const { services } = await renderNotice(
    storage => (storage.failsReads = true),
  );
  await pressButton('Try again');
  expect(screen.getByText(/couldn’t read/)).toBeOnTheScreen();
  services.storage.failsReads = false;
  await pressButton('Try again');
  expect(screen.queryByText(/couldn’t read/)).toBeNull();
});

test('shows a failed write until a retry succeeds', async () => {
  const { services, store } = await renderNotice();
  services.storage.failsWrites = true;
  await act(async () => store.dispatch(settingsChanged({ appTheme: 'dark' })));
  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  services.storage.failsWrites = false;
  await pressButton('Try again');
  expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
});

test('names what was corrupt until it is dismissed', async () => {
  await renderNotice(storage =>
    fillStorage(storage, { 'configs/1': '{', history: '{' }),
  );
  expect(
    screen.getByText(/widget design was set aside.*history was set aside/),
  ).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.queryByText(/damaged/)).toBeNull();
});

test('asks for an update when the data is from a newer version', async () => {
  await renderNotice(storage => fillStorage(storage, { schemaVersion: '2' }));
  expect(screen.getByText(/Update Perch/)).toBeOnTheScreen();
});
