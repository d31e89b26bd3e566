import NativePerchApps from '../../specs/NativePerchApps';
import { androidApps } from './apps';

jest.mock('../../specs/NativePerchApps', () => ({
  listApps: jest.fn(),
  launchApp: jest.fn(),
  openAppInfo: jest.fn(),
  uninstallApp: jest.fn(),
  onAppsChange:
    require('../../../test/support/nativeEvent').createNativeEvent(),
}));

const APP_ID = '10|org.example/org.example.Main';

test('lists the apps that Kotlin reports', async () => {
  const apps = [{ id: APP_ID, label: 'Example', isWorkProfile: true }];
  NativePerchApps.listApps.mockResolvedValue(apps);

  expect(await androidApps.listApps()).toEqual(apps);
});

test.each(['launchApp', 'openAppInfo', 'uninstallApp'])(
  '%s rejects when Kotlin refuses the app id',
  async method => {
    NativePerchApps[method].mockImplementation(async appId => {
      throw new Error(`No installed app has appId "${appId}"`);
    });

    await expect(androidApps[method](APP_ID)).rejects.toThrow(APP_ID);
  },
);

test('reports changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = androidApps.onAppsChange(listener);

  NativePerchApps.onAppsChange.emit();
  unsubscribe();
  NativePerchApps.onAppsChange.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
