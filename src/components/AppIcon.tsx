import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { InstalledApp } from '../services/apps';
import { PILL_RADIUS } from '../theme/theme';
import { Icon } from './Icon';

interface AppIconProps {
  app: InstalledApp;
  size?: number;
}

export function AppIcon({ app, size = 40 }: AppIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Image
        source={{ uri: app.iconUri }}
        fadeDuration={0}
        style={{ width: size, height: size }}
      />
      {app.isWorkProfile && (
        <View
          style={[
            styles.workBadge,
            { backgroundColor: colors.onSurface, borderColor: colors.surface },
          ]}
        >
          <Icon name="briefcase" size={11} color="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workBadge: {
    position: 'absolute',
    end: -5,
    bottom: -5,
    padding: 3,
    borderWidth: 2,
    borderRadius: PILL_RADIUS,
  },
});
