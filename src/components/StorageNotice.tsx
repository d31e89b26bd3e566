import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import {
  corruptionNoticeDismissed,
  retryRequested,
} from '../store/persistenceSlice';
import { selectStorageFault } from '../store/selectors';
import { CARD_RADIUS } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_FONT_SCALE = 1.5;

/** Reports the most urgent storage fault. It takes no space when there is none. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const fault = useAppSelector(selectStorageFault);
  const { isRetrying, corruptKinds } = useAppSelector(
    state => state.persistence,
  );
  if (!fault) {
    return null;
  }

  const message =
    fault === 'corrupt'
      ? [...corruptKinds, 'rest' as const]
          .map(kind => t(`storage.corrupt.${kind}`))
          .join(' ')
      : t(`storage.${fault}.message`);

  return (
    <View style={[styles.notice, { backgroundColor: colors.warningContainer }]}>
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        <AppText
          variant="label"
          color="warning"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t(`storage.${fault}.title`)}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </AppText>
      </View>
      {fault === 'corrupt' && (
        <IconButton
          icon="x"
          label={t('storage.dismiss')}
          color="warning"
          onPress={() => dispatch(corruptionNoticeDismissed())}
        />
      )}
      {(fault === 'readFailed' || fault === 'writeFailed') && (
        <IconButton
          icon="rotate-cw"
          label={t('common.retry')}
          color="warning"
          disabled={isRetrying}
          onPress={() => dispatch(retryRequested())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 8,
    paddingStart: 16,
    paddingEnd: 8,
    borderRadius: CARD_RADIUS,
  },
  text: { flex: 1, gap: 2, paddingVertical: 12, paddingEnd: 4 },
});
