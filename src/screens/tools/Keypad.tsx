import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/theme';
import { KeypadKey, type KeypadKeyProps } from './KeypadKey';
import { useIsLandscape } from './useIsLandscape';

const MAX_ROW_HEIGHT = 112;
/** A row's height in portrait, as a fraction of the window's. */
const ROW_HEIGHT_FRACTION = 0.082;

interface KeypadProps {
  rows: KeypadKeyProps[][];
}

/** In landscape it fills its column. */
export function Keypad({ rows }: KeypadProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const rowSize = isLandscape
    ? styles.fill
    : { height: windowHeight * ROW_HEIGHT_FRACTION };
  return (
    <View style={[styles.keypad, isLandscape && styles.fill]}>
      {rows.map(keys => (
        <View key={keys[0].label} style={[styles.row, rowSize]}>
          {keys.map(keyProps => (
            <KeypadKey key={keyProps.label} {...keyProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { justifyContent: 'flex-end', gap: 8 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_ROW_HEIGHT,
    flexDirection: 'row',
    gap: 8,
  },
  fill: { flex: 1 },
});
