import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { PILL_RADIUS, SCREEN_MARGIN } from '../theme/theme';
import type { IconName } from '../types/icon';
import type { TabRoutes } from './routes';
import { TabButton } from './TabButton';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'house',
  Templates: 'layout-template',
  Settings: 'settings-2',
};

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      collapsable={false}
      style={[
        styles.bar,
        {
          bottom: insets.bottom + SCREEN_MARGIN,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        return (
          <TabButton
            key={route.key}
            icon={TAB_ICONS[name]}
            label={t(`home.tabs.${name}`)}
            isSelected={index === state.index}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    padding: 6,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
  },
});
