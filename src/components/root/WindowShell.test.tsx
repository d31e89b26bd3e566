import { screen } from '@testing-library/react-native';
import { pressButton, renderComponent } from '../../../test/support/render';
import { AppText } from '../AppText';

let shouldThrow;

function UnstableScreen() {
  if (shouldThrow) {
    throw new Error('Render failed');
  }
  return <AppText>Recovered</AppText>;
}

beforeEach(() => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a render error shows the recovery screen', async () => {
  await renderComponent(<UnstableScreen />);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('"Try again" renders the screen again', async () => {
  await renderComponent(<UnstableScreen />);
  shouldThrow = false;
  await pressButton('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('a render error reaches the crash reporter', async () => {
  const crashReporter = { reportError: jest.fn() };
  await renderComponent(<UnstableScreen />, {
    configure: services => Object.assign(services, { crashReporter }),
  });
  expect(crashReporter.reportError).toHaveBeenCalledWith(
    new Error('Render failed'),
  );
});
