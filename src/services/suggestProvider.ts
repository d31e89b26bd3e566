import type { SuggestEndpoint } from '../constants/engines';

export interface SuggestResult {
  query: string;
  suggestions: string[];
}

export interface SuggestProvider {
  /** Rejects when the request fails, is aborted or has an unexpected response. */
  suggest(query: string, signal: AbortSignal): Promise<SuggestResult>;
}

export type SuggestProviderFactory = (
  endpoint: SuggestEndpoint,
) => SuggestProvider;
