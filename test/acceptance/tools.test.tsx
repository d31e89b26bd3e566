import { act, screen } from '@testing-library/react-native';
import { pressButtons } from '../support/pressButtons';
import { renderSearchApp } from '../support/render';

test('acceptance check 11: a QR code with a URL is decoded offline and offers Open', async () => {
  const url = 'https://menu.example.com/lunch?table=12';
  const { services } = await renderSearchApp({
    request: { route: 'qrScanner' },
    phone: { isOnline: false },
  });
  await act(async () => services.camera.showCode(url));
  expect(screen.getByText(url)).toBeOnTheScreen();

  await pressButtons('Open');
  expect(services.phone.openedTargets).toEqual([{ kind: 'url', value: url }]);
});

test('acceptance check 12: (2+3)*4/0 shows Error', async () => {
  await renderSearchApp({ request: { route: 'calculator' } });
  await pressButtons('Open bracket', '2', 'Plus', '3', 'Close bracket');
  await pressButtons('Multiply', '4', 'Divide');
  expect(screen.queryByText('Error')).toBeNull();

  await pressButtons('0');
  expect(screen.getByText('Error')).toBeOnTheScreen();
});
