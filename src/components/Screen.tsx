import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { MAX_CONTENT_WIDTH } from '../theme/theme';

interface ScreenProps {
  /** Overrides the theme's background colour. */
  backgroundColor?: string;
  maxWidth?: number;
  /** Lets content scroll under the navigation bar; it must add that inset itself. */
  extendsToBottom?: boolean;
  children: ReactNode;
}

/**
 * Centres a screen's content clear of the system bars. The activity shrinks the
 * root view for the keyboard, so screens need no keyboard handling.
 */
export function Screen({
  backgroundColor,
  maxWidth = MAX_CONTENT_WIDTH,
  extendsToBottom = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = extendsToBottom ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: backgroundColor ?? colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom,
        },
      ]}
    >
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
});
