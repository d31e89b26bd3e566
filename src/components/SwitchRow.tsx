import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSpring } from '../hooks/useSpring';
import { useTheme } from '../hooks/useTheme';
import { PILL_RADIUS } from '../theme/theme';
import type { IconName } from '../types/icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  icon,
  title,
  subtitle,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const startSpring = useSpring();
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const [thumbOffset] = useState(() => new Animated.Value(targetOffset));

  useEffect(
    () => startSpring(thumbOffset, targetOffset),
    [startSpring, thumbOffset, targetOffset],
  );

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.primary : colors.outline },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: isOn
                  ? colors.onPrimary
                  : colors.onSurfaceVariant,
                transform: [{ translateX: thumbOffset }],
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: PILL_RADIUS },
  thumb: { width: 22, height: 22, borderRadius: PILL_RADIUS },
});
