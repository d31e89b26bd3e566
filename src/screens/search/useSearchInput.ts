import { useCallback, useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { routeQuery, type RoutedQuery } from '../../search/routeQuery';

export interface SearchInput extends RoutedQuery {
  text: string;
  /** True while the field holds unedited text from the clipboard or another app. */
  isExternal: boolean;
  setText(text: string): void;
  /** Replaces the query and keeps the engine prefix. */
  fillQuery(query: string): void;
  removePrefix(): void;
}

export function useSearchInput(externalText: string): SearchInput {
  const prefixes = useAppSelector(state => state.settings.enginePrefixes);
  const [editedText, setText] = useState<string | null>(null);
  const text = editedText ?? externalText;
  const { query, prefixEngineId } = routeQuery(text, prefixes);
  const prefixText = prefixEngineId ? `!${prefixes[prefixEngineId]} ` : '';

  const fillQuery = useCallback(
    (newQuery: string) => setText(prefixText + newQuery),
    [prefixText],
  );
  const removePrefix = useCallback(() => {
    if (prefixEngineId) {
      setText(current => routeQuery(current ?? externalText, prefixes).query);
    }
  }, [prefixEngineId, externalText, prefixes]);

  return {
    text,
    query,
    prefixEngineId,
    isExternal: editedText === null && externalText !== '',
    setText,
    fillQuery,
    removePrefix,
  };
}
