import type { EngineId } from '../constants/engines';

export interface HistoryEntry {
  id: string;
  query: string;
  engineId: EngineId;
  /** ISO 8601 timestamp. */
  at: string;
}

/** A local result that the user opened, and the query that found it. */
export interface RecentUse {
  sourceId: 'apps' | 'contacts' | 'settings';
  itemId: string;
  /** Empty when the result was opened without typing. */
  query: string;
  /** ISO 8601 timestamp. */
  at: string;
}
