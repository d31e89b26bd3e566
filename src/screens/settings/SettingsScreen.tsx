import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AdBanner } from '../../components/AdBanner';
import { TabScreen } from '../../components/TabScreen';
import { AccessSection } from './AccessSection';
import { HistorySection } from './HistorySection';
import { SearchSection } from './SearchSection';
import { SourcesSection } from './SourcesSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('settings.title')}>
      {contentStyle => (
        <ScrollView contentContainerStyle={contentStyle}>
          <SearchSection />
          <HistorySection />
          <ThemeSection />
          <SourcesSection />
          <AccessSection />
          <AdBanner placement="settings" />
        </ScrollView>
      )}
    </TabScreen>
  );
}
