import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { Tone } from '../theme/tones';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent with an empty, denied or error state. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!isShortWindow && <IconTile icon={icon} tone={tone} size={64} />}
      <AppText role="heading" variant="header" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      {!!children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
  title: { marginTop: 16, textAlign: 'center' },
  message: { maxWidth: 340, marginTop: 6, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 300, gap: 8, marginTop: 24 },
});
