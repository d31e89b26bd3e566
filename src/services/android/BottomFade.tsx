import MaskedView from '@react-native-masked-view/masked-view';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BottomFadeProps } from '../views';
import { Gradient } from './Gradient';

/** A mask uses only the alpha channel. */
const OPAQUE = '#000000';
const FADE_COLORS = [OPAQUE, '#00000000'];

export function BottomFade({
  fadeHeight,
  children,
}: BottomFadeProps): ReactElement {
  const mask = (
    <View style={styles.fill}>
      <View style={styles.opaque} />
      <Gradient
        colors={FADE_COLORS}
        angle={180}
        style={{ height: fadeHeight }}
      />
    </View>
  );
  return (
    <MaskedView style={styles.fill} maskElement={mask}>
      {children}
    </MaskedView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  opaque: { flex: 1, backgroundColor: OPAQUE },
});
