import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { TONES, type Tone } from '../theme/tones';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoteProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** An action below the message. */
  children?: ReactNode;
}

export function Note({
  message,
  icon = 'info',
  tone = 'neutral',
  children,
}: NoteProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.note, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={content} />
      <View style={styles.content}>
        <AppText variant="caption" color={content}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: 14 },
  content: { flex: 1, alignItems: 'flex-start', gap: 8 },
});
