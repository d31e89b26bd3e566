import type { SuggestProviderFactory } from '../../src/services/suggestProvider';
import { SAMPLE_SUGGESTIONS } from '../sample/suggestions';

export interface FakeSuggestServer {
  readonly requests: { urlTemplate: string; query: string }[];
  latencyMs: number;
  isFailing: boolean;
  createProvider: SuggestProviderFactory;
}

export function createFakeSuggestServer(): FakeSuggestServer {
  const server: FakeSuggestServer = {
    requests: [],
    latencyMs: 120,
    isFailing: false,
    createProvider: ({ urlTemplate }) => ({
      async suggest(query, signal) {
        server.requests.push({ urlTemplate, query });
        await new Promise<void>((resolve, reject) => {
          const timer = setTimeout(resolve, server.latencyMs);
          signal.addEventListener('abort', () => {
            clearTimeout(timer);
            reject(new Error('Request aborted'));
          });
        });
        if (server.isFailing) {
          throw new Error('HTTP status 429');
        }
        const suggestions = SAMPLE_SUGGESTIONS.filter(text =>
          text.startsWith(query.toLowerCase()),
        );
        return { query, suggestions };
      },
    }),
  };
  return server;
}
