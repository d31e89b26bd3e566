import type { AppStore } from '../../store/createStore';
import type { RecentUse } from '../../types/history';
import { createEmitter } from '../../utils/createEmitter';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { yieldToInput } from '../../utils/yieldToInput';
import {
  createSearchIndexInBatches,
  type SearchIndex,
  type SearchItem,
  type SearchMatch,
} from '../searchIndex';
import { listPreferredIds } from './listPreferredIds';
import type { ResultGroup, SearchRequest, SearchSource } from './searchSource';

export interface IndexedSource<Item extends SearchItem> extends SearchSource<
  SearchMatch<Item>
> {
  prepare(): Promise<void>;
  /** Reloads the items now if a search is showing them, and otherwise on the next use. */
  invalidate(): void;
}

type IndexState<Item extends SearchItem> =
  | { status: 'loading' | 'failed' }
  | { status: 'ready'; items: Item[]; index: SearchIndex<Item> };

function listItems<Item extends SearchItem>(
  items: Item[],
  preferredIds: string[],
): Item[] {
  const ranks = new Map(preferredIds.map((id, rank) => [id, rank]));
  return items
    .map(item => ({
      item,
      rank: ranks.get(item.id) ?? ranks.size,
      sortKey: item.label.toLowerCase().normalize('NFD'),
    }))
    .sort((a, b) => a.rank - b.rank || (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ item }) => item);
}

/** A source that loads its items once and matches them in memory. */
export function createIndexedSource<Item extends SearchItem>(
  sourceId: RecentUse['sourceId'],
  store: AppStore,
  loadItems: () => Promise<Item[]>,
): IndexedSource<Item> {
  const changes = createEmitter();
  const enqueueLoad = createSerialQueue();
  let state: IndexState<Item> = { status: 'loading' };
  let isStale = true;
  let activeSearchCount = 0;

  async function loadIndex(): Promise<void> {
    if (!isStale) {
      return;
    }
    isStale = false;
    try {
      const items = await loadItems();
      await yieldToInput();
      const index = await createSearchIndexInBatches(items, yieldToInput);
      state = { status: 'ready', items, index };
    } catch (error) {
      console.warn(`Loading source "${sourceId}" failed`, error);
      state = { status: 'failed' };
      isStale = true;
    }
    changes.emit();
  }

  function prepare(): Promise<void> {
    return enqueueLoad(loadIndex);
  }

  function findGroup({
    query,
    limit,
  }: SearchRequest): ResultGroup<SearchMatch<Item>> {
    if (state.status !== 'ready') {
      return { status: state.status, results: [] };
    }
    const preferredIds = listPreferredIds(
      store.getState().recentUse,
      sourceId,
      query,
    );
    const results = query
      ? state.index.findMatches(query, limit, preferredIds)
      : listItems(state.items, preferredIds)
          .slice(0, limit)
          .map(item => ({ item }));
    return { status: 'ready', results };
  }

  return {
    prepare,
    invalidate() {
      isStale = true;
      if (activeSearchCount > 0) {
        prepare();
      }
    },
    search(request, report) {
      const reportGroup = (): void => report(findGroup(request));
      reportGroup();
      prepare();
      activeSearchCount += 1;
      const unsubscribe = changes.subscribe(reportGroup);
      return () => {
        activeSearchCount -= 1;
        unsubscribe();
      };
    },
  };
}
