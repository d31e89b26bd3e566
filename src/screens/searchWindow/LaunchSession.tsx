import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WindowShell } from '../../components/root/WindowShell';
import { useServices } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectWidgetConfig } from '../../store/selectors';
import type { LaunchRequest } from '../../types/launch';
import { PrivateBrowserScreen } from '../browser/PrivateBrowserScreen';
import { LaunchedScreen } from './LaunchedScreen';
import { StatusBarStyle } from './StatusBarStyle';

interface LaunchSessionProps {
  initialRequest: LaunchRequest;
  isResumed: boolean;
}

/** Shows the screen that one intent asked for, and the Private Browser above it. */
export function LaunchSession({
  initialRequest,
  isResumed,
}: LaunchSessionProps): ReactElement {
  const { searchWindow } = useServices();
  const [request, setRequest] = useState(initialRequest);
  const [privateUrl, setPrivateUrl] = useState<string | null>(null);
  const themeMode = useAppSelector(
    state =>
      selectWidgetConfig(state, request.widgetId)?.themeMode ??
      state.settings.appTheme,
  );
  const isBrowsing = privateUrl !== null;

  return (
    <WindowShell
      themeMode={themeMode}
      isResumed={isResumed}
      onUnhandledBack={searchWindow.finish}
    >
      <StatusBarStyle />
      <View style={isBrowsing ? styles.hidden : styles.visible}>
        <LaunchedScreen
          request={request}
          isCovered={isBrowsing}
          onSearchText={text =>
            setRequest({ ...request, route: 'search', text })
          }
          onOpenPrivateBrowser={setPrivateUrl}
        />
      </View>
      {isBrowsing && (
        <PrivateBrowserScreen
          url={privateUrl}
          onClose={() => setPrivateUrl(null)}
        />
      )}
    </WindowShell>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
