import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import type { Recording } from '../../services/recorder';
import { formatDuration } from '../tools/formatDuration';
import { formatRecordingName } from './formatRecordingName';
import { PlaybackProgress } from './PlaybackProgress';
import type { Playback, PlaybackControls } from './usePlayback';

interface RecordingRowProps {
  recording: Recording;
  /** Null unless this recording is the one in the player. */
  playback: Playback | null;
  controls: PlaybackControls;
  /** False while the microphone would pick the playback up. */
  canPlay: boolean;
  onDelete: (recording: Recording) => void;
}

export const RecordingRow = memo(function RecordingRowView({
  recording,
  playback,
  controls,
  canPlay,
  onDelete,
}: RecordingRowProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const showToast = useToast();
  const { kind, source, durationMs } = recording;
  const name = formatRecordingName(recording);
  const details = `${formatDuration(durationMs)} · ${t(
    kind === 'voice'
      ? 'recorder.kinds.voice'
      : `recorder.kinds.screen.${source}`,
  )}`;
  const audioIcon = playback?.isPlaying ? 'pause' : 'play';

  const togglePlayback = (): void => {
    if (playback) {
      controls.setPlaying(!playback.isPlaying);
    } else if (kind === 'voice') {
      controls.start(recording);
    } else {
      recorder
        .openVideo(recording)
        .catch(() => showToast(t('recorder.errors.play')));
    }
  };
  const shareRecording = (): void => {
    recorder
      .shareRecording(recording)
      .catch(() => showToast(t('recorder.errors.share')));
  };

  return (
    <Card>
      <ListRow
        title={name}
        subtitle={details}
        aria-label={`${t(`recorder.${audioIcon}`, { name })}, ${details}`}
        disabled={!canPlay}
        onPress={togglePlayback}
        leading={
          <IconTile
            icon={kind === 'voice' ? audioIcon : 'monitor-play'}
            tone={canPlay ? 'primary' : 'neutral'}
          />
        }
        actions={
          <>
            <IconButton
              icon="share-2"
              iconSize={20}
              label={t('recorder.share', { name })}
              onPress={shareRecording}
            />
            <IconButton
              icon="trash-2"
              iconSize={20}
              label={t('recorder.delete', { name })}
              onPress={() => onDelete(recording)}
            />
          </>
        }
      />
      {playback && (
        <PlaybackProgress
          positionMs={playback.positionMs}
          durationMs={durationMs}
          onSeek={controls.seek}
        />
      )}
    </Card>
  );
});
