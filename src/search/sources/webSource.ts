import { ENGINES, type EngineId } from '../../constants/engines';
import type { Services } from '../../services';
import type { SuggestProvider } from '../../services/suggestProvider';
import type { AppStore, RootState } from '../../store/createStore';
import { restartOnChange } from '../../store/watchState';
import type { Unsubscribe } from '../../types/subscription';
import { isSafeToSuggest } from '../isSafeToSuggest';
import type { SearchSource } from './searchSource';

const DEBOUNCE_MS = 250;
const TIMEOUT_MS = 2000;

function selectAvailability(
  state: RootState,
): 'disabled' | 'offline' | 'online' {
  if (!state.settings.suggestionsEnabled) {
    return 'disabled';
  }
  return state.device.isOnline ? 'online' : 'offline';
}

/** Calls `onSettled` with the suggestions, or null on failure, unless cancelled first. */
function scheduleRequest(
  provider: SuggestProvider,
  query: string,
  onSettled: (suggestions: string[] | null) => void,
): Unsubscribe {
  const controller = new AbortController();

  function cancelRequest(): void {
    clearTimeout(debounceTimer);
    clearTimeout(timeoutTimer);
    controller.abort();
  }

  function settleRequest(suggestions: string[] | null): void {
    if (!controller.signal.aborted) {
      cancelRequest();
      onSettled(suggestions);
    }
  }

  const timeoutTimer = setTimeout(
    () => settleRequest(null),
    DEBOUNCE_MS + TIMEOUT_MS,
  );
  const debounceTimer = setTimeout(() => {
    provider.suggest(query, controller.signal).then(
      result => settleRequest(result.suggestions),
      () => settleRequest(null),
    );
  }, DEBOUNCE_MS);
  return cancelRequest;
}

export function createWebSource(
  { createSuggestProvider }: Services,
  store: AppStore,
): SearchSource<string> {
  let lastReply: { engineId: EngineId; suggestions: string[] } | null = null;

  /** Suggestions that still fit stay on screen while the next ones load. */
  function listStillMatching(engineId: EngineId, query: string): string[] {
    const suggestions =
      lastReply?.engineId === engineId ? lastReply.suggestions : [];
    return suggestions.filter(text =>
      text.toLowerCase().startsWith(query.toLowerCase()),
    );
  }

  return {
    search: ({ query, limit, engineId, mustStayOnDevice }, report) =>
      restartOnChange(store, selectAvailability, availability => {
        const endpoint = ENGINES[engineId].suggestEndpoint;
        if (
          availability === 'disabled' ||
          !endpoint ||
          mustStayOnDevice ||
          !isSafeToSuggest(query)
        ) {
          // Each new search starts here, with one character, and must not
          // show what an earlier one was about.
          lastReply = null;
          report({ status: 'disabled', results: [] });
          return null;
        }
        if (availability === 'offline') {
          report({ status: 'failed', results: [] });
          return null;
        }

        report({
          status: 'loading',
          results: listStillMatching(engineId, query).slice(0, limit),
        });
        return scheduleRequest(
          createSuggestProvider(endpoint),
          query,
          suggestions => {
            lastReply = suggestions && { engineId, suggestions };
            report({
              status: suggestions ? 'ready' : 'failed',
              results: suggestions?.slice(0, limit) ?? [],
            });
          },
        );
      }),
  };
}
