import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { RecordingProgress } from '../../services/recorder';

const BAR_COUNT = 40;
const BAR_WIDTH = 4;
const METER_HEIGHT = 48;
/** Levels at or below this draw as silence. */
const FLOOR_DB = -50;

interface LevelMeterProps {
  progress: RecordingProgress;
}

/** The most recent input levels, newest last. */
export function LevelMeter({ progress }: LevelMeterProps): ReactElement {
  const { colors } = useTheme();
  const [history, setHistory] = useState({
    progress,
    levelsDb: Array<number>(BAR_COUNT).fill(FLOOR_DB),
  });
  if (history.progress !== progress) {
    setHistory({
      progress,
      levelsDb: [...history.levelsDb.slice(1), progress.levelDb],
    });
  }
  return (
    <View aria-hidden style={styles.meter}>
      {history.levelsDb.map((levelDb, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: METER_HEIGHT * Math.max(0, 1 - levelDb / FLOOR_DB),
              backgroundColor:
                levelDb > FLOOR_DB ? colors.primary : colors.outline,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
