import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_THEME, SCREEN_MARGIN, SHEET_RADIUS } from '../../theme/theme';

const FRAME_FRACTION = 0.68;
const MAX_FRAME_SIZE = 340;
const CORNER_ANGLES = ['0deg', '90deg', '180deg', '270deg'];

interface ViewfinderProps {
  children: ReactNode;
}

/** Frames the camera picture. It uses dark colours in both themes. */
export function Viewfinder({ children }: ViewfinderProps): ReactElement {
  const [frameSize, setFrameSize] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setFrameSize(
          Math.min(
            MAX_FRAME_SIZE,
            Math.min(layout.width, layout.height) * FRAME_FRACTION,
          ),
        )
      }
      style={styles.viewfinder}
    >
      {children}
      {frameSize > 0 &&
        CORNER_ANGLES.map(rotate => (
          <View
            key={rotate}
            style={[
              styles.frame,
              { width: frameSize, height: frameSize, transform: [{ rotate }] },
            ]}
          >
            <View style={styles.corner} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: SHEET_RADIUS,
    overflow: 'hidden',
    backgroundColor: DARK_THEME.colors.surface,
  },
  frame: { position: 'absolute', pointerEvents: 'none' },
  corner: {
    width: 48,
    height: 48,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: SHEET_RADIUS,
    borderColor: DARK_THEME.colors.primary,
  },
});
