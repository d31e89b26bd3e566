import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import type { Recording } from '../../services/recorder';
import { SCREEN_MARGIN } from '../../theme/theme';
import { LoadFailure } from '../tools/LoadFailure';
import { ToolScreen } from '../tools/ToolScreen';
import { formatRecordingName } from './formatRecordingName';
import { RecordingRow } from './RecordingRow';
import { RecordPanel } from './RecordPanel';
import { usePlayback } from './usePlayback';
import { useRecordings } from './useRecordings';

const FADE_HEIGHT = 24;

interface RecorderScreenProps {
  onClose: () => void;
}

export function RecorderScreen({ onClose }: RecorderScreenProps): ReactElement {
  const { t } = useTranslation();
  const {
    recorder,
    views: { BottomFade },
  } = useServices();
  const showToast = useToast();
  const isRecording = useSyncExternalStore(
    recorder.onProgressChange,
    () => recorder.getProgress() !== null,
  );
  const { recordings, hasFailed, reloadRecordings } =
    useRecordings(isRecording);
  const [playback, controls] = usePlayback();
  const [recordingToDelete, setRecordingToDelete] = useState<Recording>();

  const deleteRecording = (recording: Recording): void => {
    if (playback?.recordingId === recording.id) {
      controls.stop();
    }
    recorder
      .deleteRecording(recording)
      .catch(() => showToast(t('recorder.errors.delete')))
      .then(reloadRecordings);
  };

  const renderList = (): ReactElement => {
    if (hasFailed) {
      return <LoadFailure tool="recorder" onRetry={reloadRecordings} />;
    }
    if (!recordings) {
      return <LoadingIndicator />;
    }
    if (recordings.length === 0) {
      return (
        <EmptyState
          icon="audio-lines"
          title={t('recorder.empty.title')}
          message={t('recorder.empty.message')}
        />
      );
    }
    return (
      <BottomFade fadeHeight={FADE_HEIGHT}>
        <FlatList
          data={recordings}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <RecordingRow
              recording={item}
              playback={playback?.recordingId === item.id ? playback : null}
              controls={controls}
              canPlay={!isRecording}
              onDelete={setRecordingToDelete}
            />
          )}
        />
      </BottomFade>
    );
  };

  return (
    <ToolScreen
      title={t('recorder.title')}
      onClose={onClose}
      controls={<RecordPanel onBeforeStart={controls.stop} />}
    >
      {renderList()}
      {recordingToDelete && (
        <ConfirmSheet
          icon="trash-2"
          title={t('recorder.confirmDelete.title')}
          message={t(`recorder.confirmDelete.${recordingToDelete.kind}`, {
            name: formatRecordingName(recordingToDelete),
          })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteRecording(recordingToDelete)}
          onClose={() => setRecordingToDelete(undefined)}
        />
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FADE_HEIGHT,
  },
});
