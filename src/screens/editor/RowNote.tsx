import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import type { Tone } from '../../theme/tones';

interface RowNoteProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A note about the row above it in a card. */
export function RowNote({ message, tone, action }: RowNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Note message={message} tone={tone}>
        {action && <Button {...action} isCompact />}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 14, paddingBottom: 12 },
});
