import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../hooks/useRuntime';
import { SCREEN_MARGIN } from '../theme/theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { StorageNotice } from './StorageNotice';

/** The height that the floating tab bar covers, with its margins. */
const TAB_BAR_CLEARANCE = 104;

interface TabScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** Renders the scrolling list, which must use `contentStyle` for its content. */
  children: (contentStyle: ViewStyle) => ReactElement;
}

/** A tab with a large title and a list that fades out under the tab bar. */
export function TabScreen({
  title,
  headerActions,
  children,
}: TabScreenProps): ReactElement {
  const { BottomFade } = useServices().views;
  const fadeHeight = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  return (
    <Screen extendsToBottom>
      <ScreenHeader title={title}>{headerActions}</ScreenHeader>
      {/* Outside the list, so that a failed write is seen at any scroll offset. */}
      <View style={styles.notice}>
        <StorageNotice />
      </View>
      <BottomFade fadeHeight={fadeHeight}>
        {children({
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: fadeHeight,
        })}
      </BottomFade>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN },
});
