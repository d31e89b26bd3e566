import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AdBanner } from '../../components/AdBanner';
import { StorageNotice } from '../../components/StorageNotice';
import { TabScreen } from '../../components/TabScreen';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLoading } from '../../store/selectors';
import { SCREEN_MARGIN } from '../../theme/theme';
import { AccessSection } from './AccessSection';
import { HistorySection } from './HistorySection';
import { SearchSection } from './SearchSection';
import { SourcesSection } from './SourcesSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isLoading = useAppSelector(selectIsLoading);
  return (
    <TabScreen title={t('settings.title')}>
      {contentStyle => (
        <View style={styles.content}>
          {/* Outside the list, so that a failed write is seen at any scroll offset. */}
          <View style={styles.notice}>
            <StorageNotice />
          </View>
          {!isLoading && (
            <ScrollView contentContainerStyle={contentStyle}>
              <SearchSection />
              <HistorySection />
              <ThemeSection />
              <SourcesSection />
              <AccessSection />
              <AdBanner placement="settings" />
            </ScrollView>
          )}
        </View>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  notice: { paddingHorizontal: SCREEN_MARGIN },
});
