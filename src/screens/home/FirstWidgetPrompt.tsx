import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfigPreview } from '../../components/widgetPreview/ConfigPreview';
import { useSampleConfig } from './useSampleConfig';

interface FirstWidgetPromptProps {
  onPinDefaultBar: () => void;
  /** Secondary actions. */
  children: ReactNode;
}

export function FirstWidgetPrompt({
  onPinDefaultBar,
  children,
}: FirstWidgetPromptProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const config = useSampleConfig();
  const isLandscape = width > height;
  return (
    <View style={[styles.prompt, isLandscape && styles.columns]}>
      <Card style={isLandscape && styles.column}>
        <ConfigPreview config={config} />
      </Card>
      <View style={[styles.actions, isLandscape && styles.column]}>
        <AppText role="heading" variant="header" style={styles.title}>
          {t('home.empty')}
        </AppText>
        <Button
          label={t('home.addToHomeScreen')}
          icon="plus"
          onPress={onPinDefaultBar}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 24 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  column: { flex: 1 },
  actions: { gap: 8, paddingHorizontal: 20 },
  title: { marginBottom: 12, textAlign: 'center' },
});
