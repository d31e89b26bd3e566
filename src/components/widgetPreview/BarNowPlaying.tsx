import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { METRICS } from '../../widget/metrics';
import { Icon } from '../Icon';
import { useBar } from './barContext';
import { BarTarget } from './BarTarget';
import { useNowPlayingText } from './useNowPlayingText';

export function BarNowPlaying(): ReactElement {
  const { snapshot, palette, onSlotPress } = useBar();
  const { nowPlayingSlot } = snapshot;
  const { title, caption, description } = useNowPlayingText();
  return (
    <BarTarget
      label={description}
      onPress={onSlotPress && (() => onSlotPress(nowPlayingSlot))}
      style={styles.target}
    >
      <View style={styles.leading}>
        <Icon
          name={nowPlayingSlot.icon}
          size={METRICS.badgeSize}
          tint={palette.content}
        />
      </View>
      <View style={styles.lines}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.title, { color: palette.content }]}
        >
          {title}
        </Text>
        {!!caption && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.caption, { color: palette.secondaryContent }]}
          >
            {caption}
          </Text>
        )}
      </View>
    </BarTarget>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  leading: { width: METRICS.leadingWidth, alignItems: 'center' },
  lines: { flex: 1 },
  title: {
    fontSize: METRICS.titleTextSize,
    fontWeight: 'bold',
    textAlign: 'left',
  },
  caption: { fontSize: METRICS.captionTextSize, textAlign: 'left' },
});
