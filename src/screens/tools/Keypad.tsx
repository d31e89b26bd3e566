import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/theme';
import { KeypadKey, type KeypadKeyProps } from './KeypadKey';
import { useIsLandscape } from './useIsLandscape';

const MAX_ROW_HEIGHT = 88;
/** A row's height as a fraction of the window's. */
const PORTRAIT_ROW_FRACTION = 0.082;
const LANDSCAPE_ROW_FRACTION = 0.14;

interface KeypadProps {
  rows: KeypadKeyProps[][];
}

export function Keypad({ rows }: KeypadProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const rowFraction = useIsLandscape()
    ? LANDSCAPE_ROW_FRACTION
    : PORTRAIT_ROW_FRACTION;
  const height = Math.min(MAX_ROW_HEIGHT, windowHeight * rowFraction);
  return (
    <View style={styles.keypad}>
      {rows.map(keys => (
        <View key={keys[0].label} style={[styles.row, { height }]}>
          {keys.map(keyProps => (
            <KeypadKey key={keyProps.label} {...keyProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 8 },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 8 },
});
