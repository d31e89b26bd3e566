import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SCREEN_MARGIN } from '../../theme/theme';
import { useIsLandscape } from './useIsLandscape';

const MAX_TWO_COLUMN_WIDTH = 1040;

interface ToolScreenProps {
  title: string;
  /** Shown below `children` in portrait and beside them in landscape. */
  controls?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function ToolScreen({
  title,
  controls,
  onClose,
  children,
}: ToolScreenProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <Screen maxWidth={isLandscape ? MAX_TWO_COLUMN_WIDTH : undefined}>
      <View style={[styles.layout, isLandscape && styles.columns]}>
        <View style={[styles.main, isLandscape && styles.mainColumn]}>
          <ScreenHeader title={title} onBack={onClose} />
          {children}
        </View>
        {!!controls && (
          <View style={[styles.controls, isLandscape && styles.controlsColumn]}>
            {controls}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  columns: { flexDirection: 'row' },
  main: { flex: 1 },
  mainColumn: { flex: 6, paddingBottom: SCREEN_MARGIN },
  controls: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 12 },
  controlsColumn: { flex: 5, justifyContent: 'center', paddingStart: 0 },
});
