import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/theme';
import { DraftPreview } from './DraftPreview';

const TWO_COLUMN_MAX_WIDTH = 1080;

interface PreviewLayoutProps extends Pick<
  ScrollViewProps,
  'maintainVisibleContentPosition'
> {
  header: ReactNode;
  children: ReactNode;
}

/** Keeps the draft's preview in view, above or beside the scrolling `children`. */
export function PreviewLayout({
  header,
  maintainVisibleContentPosition,
  children,
}: PreviewLayoutProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasTwoColumns = width >= MAX_CONTENT_WIDTH;

  return (
    <Screen maxWidth={TWO_COLUMN_MAX_WIDTH} extendsToBottom>
      {header}
      <View style={[styles.body, hasTwoColumns && styles.columns]}>
        <View
          style={
            hasTwoColumns
              ? [
                  styles.previewBeside,
                  { marginBottom: insets.bottom + SCREEN_MARGIN },
                ]
              : styles.previewAbove
          }
        >
          <DraftPreview fillsHeight={hasTwoColumns} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={maintainVisibleContentPosition}
          style={styles.body}
          contentContainerStyle={[
            styles.controls,
            { paddingBottom: insets.bottom + SCREEN_MARGIN * 2 },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  columns: { flexDirection: 'row' },
  previewAbove: {
    // Crops the preview when the keyboard leaves little height for the controls.
    maxHeight: '45%',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  previewBeside: {
    width: '46%',
    maxHeight: 480,
    paddingStart: SCREEN_MARGIN,
    paddingTop: 8,
  },
  controls: { paddingHorizontal: SCREEN_MARGIN },
});
