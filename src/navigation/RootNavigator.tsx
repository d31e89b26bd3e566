import {
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTheme } from '../hooks/useTheme';
import { createNavigationTheme } from './createNavigationTheme';
import { EditorNavigator } from './EditorNavigator';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

interface RootNavigatorProps {
  navigationRef: NavigationContainerRefWithCurrent<RootRoutes>;
  onCanGoBackChange: (canGoBack: boolean) => void;
}

export function RootNavigator({
  navigationRef,
  onCanGoBackChange,
}: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // The recovery screen replaces the navigator, and Back must then leave the app.
  useEffect(() => () => onCanGoBackChange(false), [onCanGoBackChange]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onStateChange={() => onCanGoBackChange(navigationRef.canGoBack())}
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
