import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { TimerState } from '../../services/timer';
import { ROW_HEIGHT } from '../../theme/theme';
import type { RunTimerCommand } from './useTimer';

const BUTTONS = {
  pause: { icon: 'pause', command: 'pause' },
  resume: { icon: 'play', command: 'resume' },
  reset: { icon: 'rotate-ccw', command: 'reset' },
  stop: { icon: 'circle-stop', command: 'reset' },
  restart: { icon: 'rotate-ccw', command: 'start' },
} as const;

/** The secondary button, then the primary one. */
const PHASE_BUTTONS = {
  running: ['reset', 'pause'],
  paused: ['reset', 'resume'],
  finished: ['restart', 'stop'],
} as const;

interface TimerControlsProps extends Pick<TimerState, 'durationMs'> {
  phase: keyof typeof PHASE_BUTTONS;
  runCommand: RunTimerCommand;
}

export function TimerControls({
  phase,
  durationMs,
  runCommand,
}: TimerControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {PHASE_BUTTONS[phase].map((name, index) => {
        const { icon, command } = BUTTONS[name];
        return (
          <Button
            // Keyed by position, so that TalkBack keeps its focus across phases.
            key={index}
            label={t(`timer.${name}`)}
            icon={icon}
            variant={index === 0 ? 'neutral' : 'primary'}
            onPress={() =>
              runCommand(timer =>
                command === 'start'
                  ? timer.start(durationMs)
                  : timer[command](),
              )
            }
            style={styles.button}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%', minHeight: ROW_HEIGHT },
});
