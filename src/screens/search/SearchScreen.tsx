import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { EngineId } from '../../constants/engines';
import { MAX_QUERY_LENGTH } from '../../constants/limits';
import { useBackAction } from '../../hooks/useBackAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSearchWindowState } from '../../hooks/useSearchWindowState';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { routeQuery } from '../../search/routeQuery';
import type { SourceId } from '../../search/sources/createSearchSources';
import { chooseEngine, selectEngineId } from '../../store/searchThunks';
import { selectWidgetConfig } from '../../store/selectors';
import { waitUntilLoaded } from '../../store/waitUntilLoaded';
import type { LaunchRequest, LaunchRoute } from '../../types/launch';
import { parseWebUrl } from '../../utils/parseWebUrl';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SearchSheets, type SearchSheet } from './SearchSheets';
import { useBackgroundColor } from './useBackgroundColor';
import { useOpenActions } from './useOpenActions';
import { SearchActionsContext } from './useSearchActions';
import { useSearchInput } from './useSearchInput';
import { useSourcePreparation } from './useSourcePreparation';

const ROUTE_SCOPES: Partial<Record<LaunchRoute, SourceId>> = {
  appSearch: 'apps',
  contactSearch: 'contacts',
  fileSearch: 'files',
};

interface SearchScreenProps {
  request: LaunchRequest;
  /** True while the Private Browser is on top. */
  isCovered: boolean;
  onOpenPrivateBrowser: (url: string) => void;
}

export function SearchScreen({
  request,
  isCovered,
  onOpenPrivateBrowser,
}: SearchScreenProps): ReactElement {
  const { t } = useTranslation();
  const { services, store } = useRuntime();
  const { hasFocus, isResumed } = useSearchWindowState();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { widgetId, route } = request;
  const launchScope = ROUTE_SCOPES[route] ?? null;

  const chosenEngineId = useAppSelector(state =>
    selectEngineId(state, widgetId),
  );
  const blurRadius = useAppSelector(
    state => selectWidgetConfig(state, widgetId)?.blur ?? 0,
  );
  const backgroundColor = useBackgroundColor(blurRadius);
  const {
    text,
    query,
    prefixEngineId,
    isExternal,
    setText,
    fillQuery,
    removePrefix,
  } = useSearchInput(request.text);
  const [isPrivate, setIsPrivate] = useState(route === 'privateSearch');
  const [lastPrivateQuery, setLastPrivateQuery] = useState<string | null>(null);
  const [scope, setScope] = useState(launchScope);
  const [sheet, setSheet] = useState<SearchSheet | null>(null);

  const engineId = prefixEngineId ?? chosenEngineId;
  const view = useMemo(
    () => ({
      query,
      engineId,
      scope,
      isPrivate,
      hasPrefix: prefixEngineId !== null,
      isTooLong: query.length > MAX_QUERY_LENGTH,
    }),
    [query, engineId, scope, isPrivate, prefixEngineId],
  );

  // A long press also turns private search on, so that the text stays private after Back.
  const openPrivateBrowser = useCallback(
    (url: string) => {
      setIsPrivate(true);
      onOpenPrivateBrowser(url);
    },
    [onOpenPrivateBrowser],
  );
  const openActions = useOpenActions(engineId, isPrivate, openPrivateBrowser);
  const actions = useMemo(
    () => ({
      ...openActions,
      fillField: fillQuery,
      showScope: setScope,
      showSheet: setSheet,
    }),
    [openActions, fillQuery],
  );

  const selectEngine = useCallback(
    (selectedEngineId: EngineId) => {
      dispatch(chooseEngine(selectedEngineId, widgetId));
      removePrefix();
    },
    [dispatch, widgetId, removePrefix],
  );

  const submitText = async (
    submittedText: string,
    options?: { isPrivate: boolean },
  ): Promise<void> => {
    // The field is drawn before the stored engine and prefixes have loaded.
    await waitUntilLoaded(store);
    const state = store.getState();
    const routed = routeQuery(submittedText, state.settings.enginePrefixes);
    if (routed.query !== '' && routed.query.length <= MAX_QUERY_LENGTH) {
      actions.searchWeb(routed.query, {
        ...options,
        engineId: routed.prefixEngineId ?? selectEngineId(state, widgetId),
      });
    }
  };

  const togglePrivate = (): void => {
    setLastPrivateQuery(query);
    setIsPrivate(!isPrivate);
  };

  const startVoiceSearch = (): void => {
    services.intents.recognizeSpeech().then(
      spokenText => spokenText !== null && fillQuery(spokenText),
      () => showToast(t('search.noVoice')),
    );
  };

  const runLaunchAction = useEffectEvent(() => {
    if (route === 'voiceSearch') {
      startVoiceSearch();
    } else if (route === 'pasteAndGo' && !view.isTooLong) {
      const url = parseWebUrl(request.text);
      if (url) {
        actions.openUrl(url.href);
      } else if (query === '') {
        showToast(t('search.emptyClipboard'));
      }
    }
  });
  useEffect(() => runLaunchAction(), []);

  useSourcePreparation(isResumed);
  useBackAction(
    () => setScope(null),
    !isCovered && scope !== null && scope !== launchScope,
  );

  return (
    <SearchActionsContext value={actions}>
      <Screen backgroundColor={backgroundColor}>
        <SearchField
          text={text}
          engineId={engineId}
          scope={scope}
          isPrivate={isPrivate}
          shouldFocus={hasFocus && !isCovered && sheet === null}
          onChangeText={setText}
          onSubmit={submitText}
          onTogglePrivate={togglePrivate}
          onPressEngine={() => setSheet({ type: 'engines' })}
          onPressVoice={startVoiceSearch}
        />
        <SearchResults
          view={view}
          mustStayOnDevice={
            isPrivate || isExternal || query === lastPrivateQuery
          }
          onSelectEngine={selectEngine}
        />
      </Screen>
      {sheet && (
        <SearchSheets
          sheet={sheet}
          engineId={engineId}
          onSelectEngine={selectEngine}
          onClose={() => setSheet(null)}
        />
      )}
    </SearchActionsContext>
  );
}
