import { createSelector } from '@reduxjs/toolkit';
import type { AppStore, RootState } from '../../store/createStore';
import { watchState } from '../../store/watchState';
import { createSearchIndex, type SearchItem } from '../searchIndex';
import type { SearchSource } from './searchSource';

const selectItems = createSelector(
  (state: RootState) => state.history,
  (entries): SearchItem[] =>
    entries.map(({ id, query }) => ({ id, label: query })),
);

const selectIndex = createSelector(selectItems, items =>
  createSearchIndex(items),
);

export function createHistorySource(store: AppStore): SearchSource<SearchItem> {
  function findItems(query: string, limit: number): SearchItem[] {
    const state = store.getState();
    const items = selectItems(state);
    if (!query) {
      return items.slice(0, limit);
    }
    const newestIdsFirst = items.map(item => item.id);
    return selectIndex(state)
      .findMatches(query, limit, newestIdsFirst)
      .map(match => match.item);
  }

  return {
    search({ query, limit }, report) {
      const reportGroup = (): void =>
        report({ status: 'ready', results: findItems(query, limit) });
      reportGroup();
      return watchState(store, selectItems, reportGroup);
    },
  };
}
