import { Platform } from 'react-native';
import NativePerchIntents from '../../specs/NativePerchIntents';
import type { IntentsService } from '../intents';

const APK_MIME_TYPE = 'application/vnd.android.package-archive';

export const androidIntents: IntentsService = {
  openWebUrl: url => NativePerchIntents.openWebUrl(url),
  dialNumber: phoneNumber => NativePerchIntents.dialNumber(phoneNumber),
  composeMessage: phoneNumber => NativePerchIntents.composeMessage(phoneNumber),
  composeEmail: address => NativePerchIntents.composeEmail(address),
  filterResolvableActions: actions =>
    NativePerchIntents.filterResolvableActions(actions),
  recognizeSpeech: () => NativePerchIntents.recognizeSpeech(),

  async openFile(path, mimeType) {
    // The installer would accept the intent and then close without a message.
    if (mimeType === APK_MIME_TYPE && Number(Platform.Version) >= 26) {
      throw new Error(`Opening ${mimeType} needs REQUEST_INSTALL_PACKAGES`);
    }
    const { default: SendIntent } = await import('react-native-send-intent');
    await SendIntent.openFileChooser({ fileUrl: path, type: mimeType });
  },

  async openSettingsPage(action) {
    const { default: SendIntent } = await import('react-native-send-intent');
    await SendIntent.openSettings(action);
  },
};
