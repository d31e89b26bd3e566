import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useStore';
import { LOCAL_SOURCE_IDS } from '../../types/settings';
import { HiddenAppsSheet } from './HiddenAppsSheet';
import { SettingsRow } from './SettingsRow';
import { SourceRow } from './SourceRow';

export function SourcesSection(): ReactElement {
  const { t } = useTranslation();
  const hasHiddenApps = useAppSelector(
    state => state.settings.hiddenAppIds.length > 0,
  );
  const [isShowingHiddenApps, setIsShowingHiddenApps] = useState(false);

  return (
    <Section title={t('settings.sources.title')}>
      <Card hasDividers>
        {LOCAL_SOURCE_IDS.map(sourceId => (
          <SourceRow key={sourceId} sourceId={sourceId} />
        ))}
        <SettingsRow
          icon="eye-off"
          title={t('settings.hiddenApps.title')}
          subtitle={t(
            hasHiddenApps
              ? 'settings.hiddenApps.hint'
              : 'settings.hiddenApps.none',
          )}
          onPress={() => setIsShowingHiddenApps(true)}
        />
      </Card>
      {isShowingHiddenApps && (
        <HiddenAppsSheet onClose={() => setIsShowingHiddenApps(false)} />
      )}
    </Section>
  );
}
