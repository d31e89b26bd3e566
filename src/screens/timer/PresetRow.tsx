import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';

const PRESET_MINUTES = [1, 3, 5, 10, 25];

interface PresetRowProps {
  selectedDurationMs: number;
  onSelect: (durationMs: number) => void;
}

export function PresetRow({
  selectedDurationMs,
  onSelect,
}: PresetRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {PRESET_MINUTES.map(minutes => {
        const durationMs = minutes * 60_000;
        const isSelected = durationMs === selectedDurationMs;
        return (
          <Button
            key={minutes}
            label={t('timer.preset', { minutes })}
            aria-selected={isSelected}
            variant={isSelected ? 'tonal' : 'neutral'}
            isCompact
            onPress={() => onSelect(durationMs)}
            style={styles.preset}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 6 },
  preset: { flexGrow: 1, paddingHorizontal: 6 },
});
