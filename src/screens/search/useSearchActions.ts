import { createContext } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { SourceId } from '../../search/sources/createSearchSources';
import type { SearchSheet } from './SearchSheets';
import type { OpenActions } from './useOpenActions';

/** What rows and sheets can do. The value is stable across keystrokes. */
export interface SearchActions extends OpenActions {
  fillField(query: string): void;
  showScope(scope: SourceId | null): void;
  showSheet(sheet: SearchSheet): void;
}

export const SearchActionsContext = createContext<SearchActions | null>(null);

export function useSearchActions(): SearchActions {
  return useRequiredContext(SearchActionsContext, 'SearchActionsContext');
}
