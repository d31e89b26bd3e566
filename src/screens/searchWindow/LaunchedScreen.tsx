import type { ReactElement } from 'react';
import { EngineSheet } from '../../components/EngineSheet';
import { PermissionSheet } from '../../components/PermissionSheet';
import { isScreenRecordButton } from '../../constants/buttons';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { chooseEngine, selectEngineId } from '../../store/searchThunks';
import type { LaunchRequest } from '../../types/launch';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { ChooseConfigSheet } from '../home/ChooseConfigSheet';
import { RecorderScreen } from '../recorder/RecorderScreen';
import { ScannerScreen } from '../scanner/ScannerScreen';
import { SearchScreen } from '../search/SearchScreen';
import { TimerScreen } from '../timer/TimerScreen';

interface LaunchedScreenProps {
  request: LaunchRequest;
  isCovered: boolean;
  onSearchText: (text: string) => void;
  onOpenPrivateBrowser: (url: string) => void;
}

/** Metro evaluates a named import on first use, so only the chosen screen loads. */
export function LaunchedScreen({
  request,
  isCovered,
  onSearchText,
  onOpenPrivateBrowser,
}: LaunchedScreenProps): ReactElement {
  const { finish } = useServices().searchWindow;
  const dispatch = useAppDispatch();
  const { route, widgetId, permission, text } = request;
  const engineId = useAppSelector(state => selectEngineId(state, widgetId));

  if (route === 'permission' && permission !== null) {
    // For this route `text` is the key of the button that was tapped.
    return (
      <PermissionSheet
        permission={permission}
        includesScreenCapture={isScreenRecordButton(text)}
        onClose={finish}
      />
    );
  }
  if (route === 'chooseWidgetConfig' && widgetId !== null) {
    return <ChooseConfigSheet widgetId={widgetId} onClose={finish} />;
  }

  switch (route) {
    case 'calculator':
      return <CalculatorScreen onClose={finish} />;
    case 'qrScanner':
      return <ScannerScreen onClose={finish} onSearch={onSearchText} />;
    case 'timer':
      return <TimerScreen onClose={finish} />;
    case 'voiceRecorder':
      return <RecorderScreen onClose={finish} />;
    case 'switchEngine':
      return (
        <EngineSheet
          selectedEngineId={engineId}
          onSelect={selectedId => dispatch(chooseEngine(selectedId, widgetId))}
          onClose={finish}
        />
      );
    default:
      return (
        <SearchScreen
          request={request}
          isCovered={isCovered}
          onOpenPrivateBrowser={onOpenPrivateBrowser}
        />
      );
  }
}
