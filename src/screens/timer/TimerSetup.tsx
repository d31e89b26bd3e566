import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ROW_HEIGHT, SCREEN_MARGIN } from '../../theme/theme';
import { Keypad } from '../tools/Keypad';
import type { KeypadKeyProps } from '../tools/KeypadKey';
import { ToolScreen } from '../tools/ToolScreen';
import { EntryDisplay } from './EntryDisplay';
import { PermissionOffer } from './PermissionOffer';
import { PresetRow } from './PresetRow';
import {
  appendDigits,
  EMPTY_ENTRY,
  formatEntry,
  parseEntry,
  removeLastDigit,
} from './timerEntry';

interface TimerSetupProps {
  initialDurationMs: number;
  onStart: (durationMs: number) => void;
  onClose: () => void;
}

export function TimerSetup({
  initialDurationMs,
  onStart,
  onClose,
}: TimerSetupProps): ReactElement {
  const { t } = useTranslation();
  const [presetDurationMs, setPresetDurationMs] = useState(initialDurationMs);
  // Null while a preset shows; the first digit then replaces it.
  const [typedEntry, setTypedEntry] = useState<string | null>(null);
  const entry = typedEntry ?? formatEntry(presetDurationMs);
  const durationMs = parseEntry(entry);

  const createDigitKey = (digits: string): KeypadKeyProps => ({
    label: digits,
    onPress: () =>
      setTypedEntry(previous => appendDigits(previous ?? EMPTY_ENTRY, digits)),
  });
  const backspaceKey: KeypadKeyProps = {
    label: t('timer.backspace'),
    icon: 'delete',
    variant: 'neutral',
    onPress: () => setTypedEntry(removeLastDigit(entry)),
    onLongPress: () => setTypedEntry(EMPTY_ENTRY),
  };

  return (
    <ToolScreen
      title={t('timer.title')}
      onClose={onClose}
      controls={
        <>
          <Keypad
            rows={[
              ...['123', '456', '789'].map(row => [...row].map(createDigitKey)),
              [createDigitKey('00'), createDigitKey('0'), backspaceKey],
            ]}
          />
          <Button
            label={t('timer.start')}
            icon="play"
            disabled={durationMs === 0}
            onPress={() => onStart(durationMs)}
            style={styles.start}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <PermissionOffer />
        <View style={styles.display}>
          <EntryDisplay entry={entry} />
        </View>
        <PresetRow
          selectedDurationMs={durationMs}
          onSelect={newDurationMs => {
            setPresetDurationMs(newDurationMs);
            setTypedEntry(null);
          }}
        />
      </ScrollView>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  display: { flexGrow: 1, justifyContent: 'center' },
  start: { minHeight: ROW_HEIGHT },
});
