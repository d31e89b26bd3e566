import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/support/pressButtons';
import { advanceTime, renderComponent } from '../../../test/support/render';
import { ScannerScreen } from './ScannerScreen';

async function renderScanner({ phone, camera } = {}) {
  const onSearch = jest.fn();
  const { services } = await renderComponent(
    <ScannerScreen onClose={jest.fn()} onSearch={onSearch} />,
    {
      phone,
      configure(fakes) {
        Object.assign(fakes.camera, camera);
        fakes.searchWindow.launch({ route: 'qrScanner' });
      },
    },
  );
  const scanCode = text => act(async () => services.camera.showCode(text));
  return { ...services, onSearch, scanCode };
}

test('shows the host that a link with credentials really opens', async () => {
  const { scanCode } = await renderScanner();
  await scanCode('https://bank.example@evil.example/login');
  expect(screen.getByText('evil.example')).toBeOnTheScreen();
});

test.each([
  ['https://p\u0430y.example.com', /imitate another site/],
  ['https://xn--py-7kc.example.com', /imitate another site/],
  ['http://example.com', /isn’t encrypted/],
])('warns about %s', async (text, expected) => {
  const { scanCode } = await renderScanner();
  await scanCode(text);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  'intent://scan#Intent;end',
  'file:///sdcard/a.txt',
  'tel:123',
  'Locker 214',
])('offers no Open for %s', async text => {
  const { scanCode } = await renderScanner();
  await scanCode(text);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('copies and searches the text unchanged', async () => {
  const { scanCode, device, onSearch } = await renderScanner();
  await scanCode('Locker #214 & co');
  await pressButtons('Copy', 'Search');
  expect(device.clipboardText).toBe('Locker #214 & co');
  expect(onSearch).toHaveBeenCalledWith('Locker #214 & co');
});

test('says so when no browser is installed', async () => {
  const { scanCode, phone } = await renderScanner();
  phone.unhandledKinds.add('url');
  await scanCode('https://example.com');
  await pressButtons('Open');
  expect(screen.getByText(/No app on this phone/)).toBeOnTheScreen();
});

test('keeps the first result when a second code comes into view', async () => {
  const { scanCode } = await renderScanner();
  await scanCode('first');
  await scanCode('second');
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('rescans a dismissed code only after a delay', async () => {
  const { scanCode } = await renderScanner();
  await scanCode('first');
  await pressButtons('Close');
  await scanCode('first');
  expect(screen.queryByText('first')).toBeNull();
  await advanceTime(3000);
  await scanCode('first');
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('switches the torch on', async () => {
  const { camera } = await renderScanner();
  fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
  expect(camera.isTorchOn).toBe(true);
});

test('hides the torch on a camera without one', async () => {
  await renderScanner({ camera: { hasTorch: false } });
  expect(screen.queryByRole('switch')).toBeNull();
});

test('stops the camera while the window is paused', async () => {
  const { camera, searchWindow } = await renderScanner();
  await act(async () => searchWindow.setResumed(false));
  expect(camera.isActive).toBe(false);
  await act(async () => searchWindow.setResumed(true));
  expect(camera.isActive).toBe(true);
});

test('starts the camera only after the grant', async () => {
  const { camera } = await renderScanner({
    phone: { deniedPermissions: ['camera'] },
  });
  expect(camera.isActive).toBe(false);
  await pressButtons('Allow the camera', 'Allow');
  expect(camera.isActive).toBe(true);
});

test('explains a missing camera', async () => {
  await renderScanner({ camera: { status: 'missing' } });
  expect(screen.getByText('No camera found')).toBeOnTheScreen();
});

test('keeps requesting a camera that another app is using', async () => {
  const { camera } = await renderScanner({ camera: { status: 'busy' } });
  expect(screen.getByText('The camera is in use')).toBeOnTheScreen();
  expect(camera.isActive).toBe(true);
});

test('retries a failed camera', async () => {
  const { camera } = await renderScanner({ camera: { status: 'failed' } });
  camera.status = 'running';
  await pressButtons('Try again');
  expect(camera.isActive).toBe(true);
});
