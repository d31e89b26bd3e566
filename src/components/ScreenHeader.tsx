import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Omitted on a tab, which gets a large title and no back button. */
  onBack?: () => void;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, !onBack && styles.tabHeader]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color="onSurface"
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'header' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 4,
    paddingEnd: SCREEN_MARGIN,
  },
  tabHeader: { minHeight: 76, paddingTop: 12, paddingStart: SCREEN_MARGIN + 4 },
  title: { flex: 1, textAlign: 'left' },
});
