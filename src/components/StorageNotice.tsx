import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import {
  corruptionNoticeDismissed,
  retryRequested,
} from '../store/persistenceSlice';
import { Button } from './Button';
import { Note } from './Note';

/** Reports the most urgent storage fault. It takes no space when there is none. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { loadStatus, hasWriteFailed, isRetrying, corruptKinds } =
    useAppSelector(state => state.persistence);

  const renderNote = (message: string, action?: ReactElement): ReactElement => (
    <View style={styles.notice}>
      <Note icon="triangle-alert" tone="warning" message={message}>
        {action}
      </Note>
    </View>
  );

  if (loadStatus === 'newerVersion') {
    return renderNote(t('storage.newerVersion'));
  }
  if (loadStatus === 'failed' || hasWriteFailed) {
    return renderNote(
      t(hasWriteFailed ? 'storage.writeFailed' : 'storage.readFailed'),
      <Button
        label={t('common.retry')}
        variant="neutral"
        isCompact
        disabled={isRetrying}
        onPress={() => dispatch(retryRequested())}
      />,
    );
  }
  if (corruptKinds.length > 0) {
    const sentences = corruptKinds.map(kind => t(`storage.corrupt.${kind}`));
    return renderNote(
      [...sentences, t('storage.corrupt.rest')].join(' '),
      <Button
        label={t('storage.dismiss')}
        variant="neutral"
        isCompact
        onPress={() => dispatch(corruptionNoticeDismissed())}
      />,
    );
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { marginVertical: 8 },
});
