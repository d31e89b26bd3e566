import { screen } from '@testing-library/react-native';
import {
  pressBack,
  pressButton,
  renderComponent,
} from '../../test/support/render';
import { PermissionSheet } from './PermissionSheet';

async function renderSheet(permission, { answer = 'granted', phone } = {}) {
  const onClose = jest.fn();
  const { services } = await renderComponent(
    <PermissionSheet permission={permission} onClose={onClose} />,
    { phone: { deniedPermissions: [permission], ...phone } },
  );
  services.phone.permissionAnswer = answer;
  return { onClose, services };
}

test('closes when the user returns from settings with the permission', async () => {
  const { onClose } = await renderSheet('accessibility');
  await pressButton('Open system settings');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('says that the permission is still off after a return without it', async () => {
  await renderSheet('accessibility', { answer: 'denied' });
  await pressButton('Open system settings');
  expect(screen.getByText(/still off/)).toBeOnTheScreen();
});

test('closes when the system dialog grants the permission', async () => {
  const { onClose } = await renderSheet('contacts');
  await pressButton('Allow');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('points to system settings after "don\'t ask again"', async () => {
  await renderSheet('camera', { answer: 'blocked' });
  await pressButton('Allow');
  expect(screen.getByText(/won’t ask again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
});

test('explains restricted settings on a sideloaded build', async () => {
  await renderSheet('accessibility', { phone: { isSideloaded: true } });
  expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
});

test('reports a settings page that the phone lacks', async () => {
  const { services } = await renderSheet('usageAccess');
  services.phone.unhandledKinds.add('permissionSettings');
  await pressButton('Open system settings');
  expect(
    screen.getByText('This phone can’t open that setting'),
  ).toBeOnTheScreen();
});

test('closes on Back', async () => {
  const { onClose, services } = await renderSheet('contacts');
  await pressBack(services);
  expect(onClose).toHaveBeenCalledTimes(1);
});
