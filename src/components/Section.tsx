import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** A text button at the end of the heading. */
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant="captionStrong"
          color="onSurfaceVariant"
          style={styles.title}
        >
          {title}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel ?? action.label}
            hitSlop={4}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="captionStrong" color="primary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 40, flexDirection: 'row' },
  title: { flex: 1, paddingHorizontal: 8, paddingTop: 14, paddingBottom: 8 },
  action: { paddingStart: 24, paddingEnd: 8, paddingTop: 14 },
});
