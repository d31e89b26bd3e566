import { NativeModules, Platform } from 'react-native';
import NativePerchIntents from '../../specs/NativePerchIntents';
import { androidIntents } from './intents';

jest.mock('../../specs/NativePerchIntents', () => ({
  openWebUrl: jest.fn(),
  dialNumber: jest.fn(),
  composeMessage: jest.fn(),
  composeEmail: jest.fn(),
  filterResolvableActions: jest.fn(),
  recognizeSpeech: jest.fn(),
}));

// Only the Java side is mocked, so these tests also cover the library's patch.
const sendIntent = { openFileChooser: jest.fn(), openSettings: jest.fn() };
NativeModules.SendIntentAndroid = sendIntent;

const APK_MIME_TYPE = 'application/vnd.android.package-archive';

test.each([
  ['openWebUrl', 'https://example.org/?q=c%2B%2B#top'],
  ['dialNumber', '*100#,,12'],
  ['composeMessage', '+44 7700 900123'],
  ['composeEmail', 'ada+perch@example.org'],
  ['filterResolvableActions', ['android.settings.SETTINGS']],
])('%s passes %j to Kotlin unchanged', async (method, argument) => {
  await androidIntents[method](argument);

  expect(NativePerchIntents[method]).toHaveBeenCalledWith(argument);
});

test('returns the recognised speech', async () => {
  NativePerchIntents.recognizeSpeech.mockResolvedValue('weather');

  expect(await androidIntents.recognizeSpeech()).toBe('weather');
});

test('opens a file by path and type', async () => {
  await androidIntents.openFile('/storage/emulated/0/a #1.pdf', 'text/plain');

  expect(sendIntent.openFileChooser).toHaveBeenCalledWith({
    fileUrl: '/storage/emulated/0/a #1.pdf',
    type: 'text/plain',
  });
});

test('rejects when no app opens the file', async () => {
  sendIntent.openFileChooser.mockRejectedValueOnce(new Error('No Activity'));

  await expect(
    androidIntents.openFile('/storage/a.xyz', 'chemical/x-xyz'),
  ).rejects.toThrow('No Activity');
});

test('rejects an APK, which the installer ignores from API 26', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(26);

  await expect(
    androidIntents.openFile('/storage/a.apk', APK_MIME_TYPE),
  ).rejects.toThrow('REQUEST_INSTALL_PACKAGES');
});

test('rejects when a settings page does not open', async () => {
  sendIntent.openSettings.mockImplementationOnce(async action => {
    throw new Error(`No Activity handles ${action}`);
  });

  await expect(
    androidIntents.openSettingsPage('android.settings.NFC_SETTINGS'),
  ).rejects.toThrow('NFC_SETTINGS');
});
