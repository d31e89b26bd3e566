import { PERMISSION_IDS } from '../../src/types/permission';
import { advanceTime, renderApp, renderSearchApp } from '../support/render';

test.each([
  ['the main app', renderApp],
  ['Search', renderSearchApp],
])('%s requests no permission at start-up', async (_name, renderRoot) => {
  const requestPermission = jest.fn();
  await renderRoot({
    phone: { deniedPermissions: PERMISSION_IDS },
    configure({ permissions }) {
      permissions.showRequestDialog = requestPermission;
      permissions.openSystemSettings = requestPermission;
    },
  });
  await advanceTime(5000);
  expect(requestPermission).not.toHaveBeenCalled();
});
