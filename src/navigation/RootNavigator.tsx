import {
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTheme } from '../hooks/useTheme';
import { createNavigationTheme } from './createNavigationTheme';
import { EditorNavigator } from './EditorNavigator';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

interface RootNavigatorProps {
  navigationRef: Ref<NavigationContainerRef<RootRoutes>>;
  onRouteChange: () => void;
}

export function RootNavigator({
  navigationRef,
  onRouteChange,
}: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={onRouteChange}
      onStateChange={onRouteChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // `<StatusBar>` keeps one style for the process; this option is per activity.
          statusBarStyle: theme.isDark ? 'light' : 'dark',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Editor" component={EditorNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
