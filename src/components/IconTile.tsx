import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { TONES, type Tone } from '../theme/tones';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon
        name={icon}
        size={size / 2}
        color={tone === 'neutral' ? 'onSurface' : content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
