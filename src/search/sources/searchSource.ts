import type { EngineId } from '../../constants/engines';
import type { Unsubscribe } from '../../types/subscription';

export interface SearchRequest {
  /** An empty query asks for the source's items, most recently used first. */
  query: string;
  limit: number;
  engineId: EngineId;
  /** True for a private query and for text that the user has not typed or edited. */
  mustStayOnDevice: boolean;
}

export interface ResultGroup<Result> {
  /** `disabled` means that the source does not answer this request at all. */
  status: 'ready' | 'loading' | 'denied' | 'failed' | 'disabled';
  results: Result[];
  /** Present for a source whose index is built gradually and has a size limit. */
  indexProgress?: { itemCount: number; isLimitReached: boolean };
}

export interface SearchSource<Result> {
  /** Loads the source's data ahead of the first keystroke. Never rejects. */
  prepare?(): Promise<void>;
  /** Reports a group at once, and again whenever it changes, until unsubscribed. */
  search(
    request: SearchRequest,
    report: (group: ResultGroup<Result>) => void,
  ): Unsubscribe;
}
