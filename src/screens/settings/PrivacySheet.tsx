import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FactList, type Fact } from '../../components/FactList';
import { useServices } from '../../hooks/useRuntime';

interface PrivacySheetProps {
  onClose: () => void;
}

export function PrivacySheet({ onClose }: PrivacySheetProps): ReactElement {
  const { t } = useTranslation();
  const { AdSlot, analytics, crashReporter } = useServices();

  // Derived from the services, so that the note stays true when a provider is added.
  const providerText = [
    AdSlot && t('settings.privacy.ads'),
    analytics && t('settings.privacy.analytics'),
    crashReporter && t('settings.privacy.crashReports'),
  ]
    .filter(Boolean)
    .join(' ');
  const facts: Fact[] = [
    {
      icon: 'shield-check',
      text: providerText || t('settings.privacy.nothingCollected'),
    },
    { icon: 'smartphone', text: t('settings.privacy.stored') },
    { icon: 'search', text: t('settings.privacy.local') },
    { icon: 'sparkles', text: t('settings.privacy.suggestions') },
    { icon: 'venetian-mask', text: t('settings.privacy.private') },
    { icon: 'mic', text: t('settings.privacy.voice') },
  ];

  return (
    <BottomSheet
      title={t('settings.privacy.title')}
      footer={
        <Button label={t('common.done')} variant="neutral" onPress={onClose} />
      }
      onClose={onClose}
    >
      <FactList facts={facts} />
    </BottomSheet>
  );
}
