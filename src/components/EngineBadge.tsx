import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ENGINES, type EngineId } from '../constants/engines';
import { FONTS, PILL_RADIUS } from '../theme/theme';

interface EngineBadgeProps {
  engineId: EngineId;
  size?: number;
}

export function EngineBadge({
  engineId,
  size = 28,
}: EngineBadgeProps): ReactElement {
  const { badgeColor, badgeLetter } = ENGINES[engineId];
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: badgeColor },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.letter, { fontSize: size / 2 }]}
      >
        {badgeLetter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
  letter: { color: 'white', fontFamily: FONTS.bold, includeFontPadding: false },
});
