import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PILL_RADIUS } from '../../theme/theme';
import { HINT_TEXT_SIZE, METRICS } from '../../widget/metrics';
import type { HintKind } from '../../widget/snapshot';
import { BarContainer } from './BarContainer';
import { useBar } from './barContext';
import { BarTarget } from './BarTarget';
import { useNowPlayingText } from './useNowPlayingText';

interface BarFieldProps {
  hint: HintKind;
  hasContainer: boolean;
}

export function BarField({ hint, hasContainer }: BarFieldProps): ReactElement {
  const { snapshot, palette, onFieldPress, onSlotPress } = useBar();
  const { badge, labels, nowPlayingSlot } = snapshot;
  const nowPlaying = useNowPlayingText();
  const showsTitle = hint === 'nowPlaying';
  // "Tap to allow" is its own target, and the badge still opens Search.
  const asksPermission = showsTitle && nowPlaying.needsPermission;

  const colorStyle = { color: palette.secondaryContent };
  const hintText = showsTitle ? (
    <Text
      allowFontScaling={false}
      numberOfLines={2}
      style={[styles.hint, styles.titleHint, colorStyle]}
    >
      {nowPlaying.title}
    </Text>
  ) : (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      style={[styles.hint, colorStyle]}
    >
      {labels.hint}
    </Text>
  );

  return (
    <View style={styles.field}>
      {hasContainer && <BarContainer />}
      <BarTarget
        label={
          showsTitle && !asksPermission
            ? `${labels.field}, ${nowPlaying.description}`
            : labels.field
        }
        onPress={onFieldPress}
        style={[styles.target, !asksPermission && styles.wideTarget]}
      >
        <View style={[styles.badge, { backgroundColor: badge.color }]}>
          <Text allowFontScaling={false} style={styles.letter}>
            {badge.letter}
          </Text>
        </View>
        {hint !== 'none' && !asksPermission && hintText}
      </BarTarget>
      {asksPermission && (
        <BarTarget
          label={nowPlaying.description}
          onPress={onSlotPress && (() => onSlotPress(nowPlayingSlot))}
          style={[styles.target, styles.wideTarget]}
        >
          {hintText}
        </BarTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row' },
  target: { flexDirection: 'row', alignItems: 'center' },
  wideTarget: { flex: 1 },
  badge: {
    width: METRICS.badgeSize,
    height: METRICS.badgeSize,
    marginHorizontal: (METRICS.leadingWidth - METRICS.badgeSize) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
  letter: {
    color: 'white',
    fontSize: METRICS.badgeTextSize,
    fontWeight: 'bold',
    includeFontPadding: false,
  },
  hint: {
    flex: 1,
    marginEnd: METRICS.barPadding,
    fontSize: HINT_TEXT_SIZE,
    textAlign: 'left',
  },
  titleHint: { fontSize: METRICS.titleTextSize },
});
