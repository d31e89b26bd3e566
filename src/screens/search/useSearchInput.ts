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
  const [{ text, isExternal }, setField] = useState({
    text: externalText,
    isExternal: externalText !== '',
  });
  const { query, prefixEngineId } = routeQuery(text, prefixes);
  const prefixText = prefixEngineId ? `!${prefixes[prefixEngineId]} ` : '';

  const setText = useCallback(
    (newText: string) => setField({ text: newText, isExternal: false }),
    [],
  );
  const fillQuery = useCallback(
    (newQuery: string) => setText(prefixText + newQuery),
    [prefixText, setText],
  );
  const removePrefix = useCallback(() => {
    if (prefixEngineId) {
      // Choosing an engine is not an edit, so `isExternal` is kept.
      setField(field => ({
        ...field,
        text: routeQuery(field.text, prefixes).query,
      }));
    }
  }, [prefixEngineId, prefixes]);

  return {
    text,
    query,
    prefixEngineId,
    isExternal,
    setText,
    fillQuery,
    removePrefix,
  };
}
