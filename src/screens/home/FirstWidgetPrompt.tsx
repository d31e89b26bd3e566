import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HomeScreenIllustration } from './HomeScreenIllustration';

const MIN_STACKED_HEIGHT = 600;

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
  const hasTwoColumns = width > height && height < MIN_STACKED_HEIGHT;
  return (
    <View style={[styles.prompt, hasTwoColumns && styles.columns]}>
      <View style={hasTwoColumns && styles.column}>
        <HomeScreenIllustration />
      </View>
      <View style={[styles.actions, hasTwoColumns && styles.column]}>
        <AppText
          role="heading"
          variant="header"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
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
  actions: { gap: 8, paddingHorizontal: 12 },
  title: { marginBottom: 12, textAlign: 'center' },
});
