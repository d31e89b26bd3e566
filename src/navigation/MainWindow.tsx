import { useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { WindowShell } from '../components/root/WindowShell';
import { Screen } from '../components/Screen';
import { useSearchWindowState } from '../hooks/useSearchWindowState';
import { useAppSelector } from '../hooks/useStore';
import { selectIsLoading } from '../store/selectors';
import { RootNavigator } from './RootNavigator';
import type { RootRoutes } from './routes';

/** MainActivity's window. Back closes the top sheet, then the top screen. */
export function MainWindow(): ReactElement {
  const themeMode = useAppSelector(state => state.settings.appTheme);
  const isLoading = useAppSelector(selectIsLoading);
  const isSearchResumed = useSearchWindowState().isResumed;
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [canGoBack, setCanGoBack] = useState(false);

  return (
    <WindowShell
      themeMode={themeMode}
      isResumed={!isSearchResumed}
      onUnhandledBack={canGoBack ? navigationRef.goBack : undefined}
    >
      {isLoading ? (
        <Screen>
          <LoadingIndicator />
        </Screen>
      ) : (
        <RootNavigator
          navigationRef={navigationRef}
          onCanGoBackChange={setCanGoBack}
        />
      )}
    </WindowShell>
  );
}
