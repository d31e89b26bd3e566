import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PermissionSheet } from '../../components/PermissionSheet';
import { Section } from '../../components/Section';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { AssistantSheet } from './AssistantSheet';
import { PrivacySheet } from './PrivacySheet';
import { SettingsRow } from './SettingsRow';

type SheetName = 'accessibility' | 'assistant' | 'privacy';

export function AccessSection(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showToast = useToast();
  const hasAccessibility = useHasPermission('accessibility');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const openAccessibility = (): void => {
    if (hasAccessibility) {
      permissions
        .openSystemSettings('accessibility')
        .catch(() => showToast(t('permissions.unavailable')));
    } else {
      setOpenSheet('accessibility');
    }
  };

  return (
    <Section title={t('settings.access.title')}>
      <Card hasDividers>
        <SettingsRow
          icon="circle-dot"
          title={t('settings.assistant.title')}
          subtitle={t('settings.assistant.hint')}
          onPress={() => setOpenSheet('assistant')}
        />
        <SettingsRow
          icon="accessibility"
          title={t('settings.access.accessibility')}
          subtitle={t('settings.access.accessibilityHint')}
          trailing={
            <Badge
              label={t(
                hasAccessibility ? 'settings.access.on' : 'settings.access.off',
              )}
              tone={hasAccessibility ? 'primary' : 'neutral'}
            />
          }
          onPress={openAccessibility}
        />
        <SettingsRow
          icon="shield-check"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.hint')}
          onPress={() => setOpenSheet('privacy')}
        />
      </Card>
      {openSheet === 'assistant' && <AssistantSheet onClose={closeSheet} />}
      {openSheet === 'accessibility' && (
        <PermissionSheet permission="accessibility" onClose={closeSheet} />
      )}
      {openSheet === 'privacy' && <PrivacySheet onClose={closeSheet} />}
    </Section>
  );
}
