import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import type { TimerState } from '../../services/timer';
import { formatDuration } from '../tools/formatDuration';
import { formatTimeOfDay } from '../tools/formatTimeOfDay';
import { Numerals } from '../tools/Numerals';
import { ProgressRing } from './ProgressRing';

const DEFAULT_SIZE = 280;
const MAX_SIZE = 480;
const RING_MARGIN = 24;

const PHASE_COLORS = {
  running: 'primary',
  paused: 'onSurfaceVariant',
  finished: 'warning',
} as const;

interface TimerDialProps extends TimerState {
  phase: keyof typeof PHASE_COLORS;
}

export function TimerDial({
  phase,
  durationMs,
  remainingMs,
}: TimerDialProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState(DEFAULT_SIZE);
  // Rounded up, so that 00:00 appears only at the deadline.
  const remainingText = formatDuration(Math.ceil(remainingMs / 1000) * 1000);
  const endTime = formatTimeOfDay(new Date(Date.now() + remainingMs));

  const fitRing = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const diameter =
      Math.min(layout.width, layout.height, MAX_SIZE) - 2 * RING_MARGIN;
    // An even size keeps the ring's halves on whole dp.
    setSize(Math.max(0, 2 * Math.floor(diameter / 2)));
  };

  return (
    <View onLayout={fitRing} style={styles.dial}>
      <ProgressRing
        fraction={phase === 'finished' ? 1 : remainingMs / durationMs}
        size={size}
        color={PHASE_COLORS[phase]}
      >
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.4}
        >
          {t('timer.total', { duration: formatDuration(durationMs) })}
        </AppText>
        <Numerals role="timer" fontSize={(size * 1.15) / remainingText.length}>
          {remainingText}
        </Numerals>
        <AppText
          accessibilityLiveRegion="polite"
          variant="bodyStrong"
          color={PHASE_COLORS[phase]}
          maxFontSizeMultiplier={1.4}
        >
          {t(`timer.phases.${phase}`, { time: endTime })}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
