import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE } from '../../theme/theme';
import { formatDuration } from '../tools/formatDuration';

interface PlaybackProgressProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

export function PlaybackProgress({
  positionMs,
  durationMs,
  onSeek,
}: PlaybackProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Set during a drag, so that playback does not pull the thumb back.
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const shownPositionMs = dragPositionMs ?? positionMs;
  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" color="primary" style={styles.position}>
        {formatDuration(shownPositionMs)}
      </AppText>
      <Slider
        accessibilityLabel={t('recorder.position')}
        value={shownPositionMs}
        maximumValue={durationMs}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.onSurfaceVariant}
        thumbTintColor={colors.primary}
        onSlidingStart={setDragPositionMs}
        // TalkBack changes the value without starting a drag.
        onValueChange={dragPositionMs === null ? onSeek : setDragPositionMs}
        onSlidingComplete={value => {
          setDragPositionMs(null);
          onSeek(value);
        }}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
  },
  position: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
