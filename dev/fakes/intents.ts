import type { IntentsService } from '../../src/services/intents';
import type { FakePhone } from './phone';

export interface FakeIntents extends IntentsService {
  /** Settings actions that this phone has no page for. */
  readonly missingActions: Set<string>;
  /** What the speech recogniser returns; null stands for a cancelled dialog. */
  recognizedText: string | null;
}

export function createFakeIntents(phone: FakePhone): FakeIntents {
  const intents: FakeIntents = {
    missingActions: new Set(['android.settings.NFCSHARING_SETTINGS']),
    recognizedText: 'weather this weekend',
    openWebUrl: url => phone.openTarget('url', url),
    dialNumber: phoneNumber => phone.openTarget('dial', phoneNumber),
    composeMessage: phoneNumber => phone.openTarget('message', phoneNumber),
    composeEmail: address => phone.openTarget('email', address),
    openFile: (path, mimeType) =>
      phone.openTarget('file', `${path} (${mimeType})`),
    openSettingsPage: action => phone.openTarget('settings', action),
    filterResolvableActions: async actions =>
      actions.filter(action => !intents.missingActions.has(action)),
    async recognizeSpeech() {
      await phone.openTarget('speech', 'recogniser');
      return intents.recognizedText;
    },
  };
  return intents;
}
