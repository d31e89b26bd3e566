import { Platform } from 'react-native';
import { request, requestNotifications } from 'react-native-permissions';
import NativePerchPermissions from '../../specs/NativePerchPermissions';
import { PERMISSION_IDS } from '../../types/permission';
import { androidPermissions } from './permissions';

jest.mock('../../specs/NativePerchPermissions', () => ({
  listGranted: jest.fn(),
  openSystemSettings: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(),
  requestNotifications: jest.fn(),
}));

const setApiLevel = apiLevel =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

test('lists the permissions that Kotlin reports as granted', async () => {
  NativePerchPermissions.listGranted.mockResolvedValue(['allFiles', 'camera']);

  expect(await androidPermissions.listGranted()).toEqual([
    'allFiles',
    'camera',
  ]);
});

test.each([
  [24, ['allFiles', 'camera', 'contacts', 'microphone']],
  [29, ['allFiles', 'camera', 'contacts', 'microphone']],
  [30, ['camera', 'contacts', 'microphone']],
  [32, ['camera', 'contacts', 'microphone']],
  [33, ['camera', 'contacts', 'microphone', 'notifications']],
])('API %i has a dialog for %j', (apiLevel, expectedIds) => {
  setApiLevel(apiLevel);

  expect(PERMISSION_IDS.filter(androidPermissions.hasRequestDialog)).toEqual(
    expectedIds,
  );
});

test.each([
  ['allFiles', 'READ_EXTERNAL_STORAGE'],
  ['camera', 'CAMERA'],
  ['contacts', 'READ_CONTACTS'],
  ['microphone', 'RECORD_AUDIO'],
])('the %s dialog requests %s', async (permission, expectedName) => {
  setApiLevel(29);

  await androidPermissions.showRequestDialog(permission);

  expect(request).toHaveBeenLastCalledWith(
    `android.permission.${expectedName}`,
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the status %s to %s', async (status, expectedResult) => {
  request.mockResolvedValue(status);

  expect(await androidPermissions.showRequestDialog('camera')).toBe(
    expectedResult,
  );
});

test('requests notifications through their own call', async () => {
  setApiLevel(33);
  requestNotifications.mockResolvedValue({ status: 'denied' });

  expect(await androidPermissions.showRequestDialog('notifications')).toBe(
    'denied',
  );
});

test('rejects a dialog for special access', async () => {
  await expect(
    androidPermissions.showRequestDialog('accessibility'),
  ).rejects.toThrow('"accessibility" has no request dialog');
});

test("opens the permission's settings page", async () => {
  await androidPermissions.openSystemSettings('writeSettings');

  expect(NativePerchPermissions.openSystemSettings).toHaveBeenCalledWith(
    'writeSettings',
  );
});
