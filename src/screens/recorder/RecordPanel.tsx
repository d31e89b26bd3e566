import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { PermissionSheet } from '../../components/PermissionSheet';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useServices } from '../../hooks/useRuntime';
import { formatDuration } from '../tools/formatDuration';
import { Numerals } from '../tools/Numerals';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';
import { useRecordingProgress } from './useRecordingProgress';

type RecordError = 'storageFull' | 'record' | 'stop';

interface RecordPanelProps {
  onBeforeStart: () => void;
}

export function RecordPanel({ onBeforeStart }: RecordPanelProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const hasPermission = useHasPermission('microphone');
  const progress = useRecordingProgress();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [error, setError] = useState<RecordError | null>(null);
  const idleHint = t(
    hasPermission ? 'recorder.idleHint' : 'recorder.deniedHint',
  );

  const toggleRecording = (): void => {
    setError(null);
    if (progress) {
      recorder.stopRecording().catch(() => setError('stop'));
    } else if (hasPermission) {
      onBeforeStart();
      recorder.startRecording().then(
        result => setError(result === 'storageFull' ? result : null),
        () => setError('record'),
      );
    } else {
      setIsSheetOpen(true);
    }
  };

  return (
    <>
      {error && (
        <Note
          tone="error"
          icon="circle-alert"
          message={t(`recorder.errors.${error}`)}
        />
      )}
      <Card style={styles.panel}>
        {progress && (
          <Numerals role="timer" fontSize={44}>
            {formatDuration(progress.elapsedMs)}
          </Numerals>
        )}
        {progress && <LevelMeter progress={progress} />}
        <RecordButton
          isRecording={progress !== null}
          onPress={toggleRecording}
        />
        <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {progress ? t('recorder.recordingHint') : idleHint}
        </AppText>
      </Card>
      {isSheetOpen && (
        <PermissionSheet
          permission="microphone"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: 10, padding: 16 },
  hint: { textAlign: 'center' },
});
