import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { ConfigPreview } from '../../components/widgetPreview/ConfigPreview';
import { useSampleConfig } from './useSampleConfig';

/** The header, prompt, buttons and tab bar, which fit below without scrolling. */
const RESERVED_HEIGHT = 460;
const MIN_HEIGHT = 170;
const MAX_HEIGHT = 340;
const APP_ICON_COUNT = 4;
const APP_ICON_SIZE = 46;
const APP_ROW_GAP = 22;

/** The default bar on a wallpaper, above a row of blank app icons. */
export function HomeScreenIllustration(): ReactElement {
  const config = useSampleConfig();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const freeHeight = windowHeight - RESERVED_HEIGHT * fontScale;
  const height = Math.max(MIN_HEIGHT, Math.min(freeHeight, MAX_HEIGHT));
  return (
    <Card>
      <ConfigPreview config={config} style={[styles.preview, { height }]} />
      <View style={styles.appRow}>
        {Array.from({ length: APP_ICON_COUNT }, (_, index) => (
          <View key={index} style={styles.appIcon} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { paddingTop: 0, paddingBottom: APP_ICON_SIZE + APP_ROW_GAP },
  appRow: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: APP_ROW_GAP,
    marginTop: APP_ROW_GAP / 2,
  },
  appIcon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    borderRadius: 14,
    backgroundColor: 'rgba(255, 255, 255, 0.4)',
  },
});
