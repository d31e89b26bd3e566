import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FactList } from '../../components/FactList';
import { IconTile } from '../../components/IconTile';
import { SheetMessage } from '../../components/SheetMessage';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** The assistant role has no request dialog, so the user chooses it on this page. */
const ASSISTANT_SETTINGS_ACTION = 'android.settings.VOICE_INPUT_SETTINGS';

interface AssistantSheetProps {
  onClose: () => void;
}

export function AssistantSheet({ onClose }: AssistantSheetProps): ReactElement {
  const { t } = useTranslation();
  const { intents } = useServices();
  const showToast = useToast();

  const openSettings = (): Promise<void> =>
    intents
      .openSettingsPage(ASSISTANT_SETTINGS_ACTION)
      .then(onClose, () => showToast(t('permissions.unavailable')));

  return (
    <BottomSheet
      title={t('settings.assistant.title')}
      illustration={<IconTile icon="circle-dot" tone="primary" size={64} />}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('permissions.openSettings')}
            onPress={openSettings}
          />
          <Button
            label={t('common.cancel')}
            variant="neutral"
            onPress={onClose}
          />
        </>
      }
    >
      <SheetMessage>{t('settings.assistant.message')}</SheetMessage>
      <FactList
        facts={[
          { icon: 'settings', text: t('settings.assistant.openStep') },
          { icon: 'circle-check', text: t('settings.assistant.chooseStep') },
          { icon: 'pointer', text: t('settings.assistant.useStep') },
        ]}
      />
    </BottomSheet>
  );
}
