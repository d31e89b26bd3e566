import type { ReactElement } from 'react';
import { Image, StyleSheet, Text } from 'react-native';
import { Touchable } from '../../src/components/Touchable';
import { TEXT_VARIANTS } from '../../src/theme/theme';

interface LauncherIconProps {
  label: string;
  iconUri: string;
  onPress: () => void;
}

export function LauncherIcon({
  label,
  iconUri,
  onPress,
}: LauncherIconProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Image source={{ uri: iconUri }} style={styles.image} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 80, alignItems: 'center', gap: 6 },
  image: { width: 54, height: 54 },
  label: { ...TEXT_VARIANTS.small, color: 'white' },
});
