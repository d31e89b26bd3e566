import {
  array,
  parse,
  pipe,
  string,
  transform,
  tuple,
  type GenericSchema,
} from 'valibot';
import type { SuggestEndpoint } from '../constants/engines';
import { buildEngineUrl } from '../utils/buildEngineUrl';
import type { SuggestProvider } from './suggestProvider';

const MAX_RESPONSE_LENGTH = 64 * 1024;
const MAX_SUGGESTION_COUNT = 10;
const MAX_SUGGESTION_LENGTH = 200;
const HTTP_NO_CONTENT = 204;

/** Startpage answers only browser-style agents. This one names no device. */
const USER_AGENT = 'Mozilla/5.0 (Linux; Android) Perch';

const RESPONSE_SCHEMAS: Record<
  SuggestEndpoint['shape'],
  GenericSchema<unknown, string[]>
> = {
  openSearch: pipe(
    tuple([string(), array(string())]),
    transform(([, suggestions]) => suggestions),
  ),
  flatArray: array(string()),
};

async function readSuggestions(
  response: Response,
  shape: SuggestEndpoint['shape'],
): Promise<string[]> {
  if (!response.ok) {
    throw new Error(
      `Suggest request failed with HTTP status ${response.status}`,
    );
  }
  if (response.status === HTTP_NO_CONTENT) {
    return [];
  }
  const body = await response.text();
  if (body.length > MAX_RESPONSE_LENGTH) {
    throw new Error(
      `Suggest response length ${body.length} exceeds ${MAX_RESPONSE_LENGTH}`,
    );
  }
  return parse(RESPONSE_SCHEMAS[shape], JSON.parse(body));
}

export function createHttpSuggestProvider({
  urlTemplate,
  shape,
}: SuggestEndpoint): SuggestProvider {
  return {
    async suggest(query, signal) {
      const response = await fetch(buildEngineUrl(urlTemplate, query), {
        signal,
        // fetch shares the Private Browser's cookie store.
        credentials: 'omit',
        // The HTTP cache would otherwise keep each query on disk.
        headers: { 'Cache-Control': 'no-store', 'User-Agent': USER_AGENT },
      });
      const suggestions = (await readSuggestions(response, shape))
        .map(suggestion => suggestion.trim())
        .filter(({ length }) => length > 0 && length <= MAX_SUGGESTION_LENGTH);
      return {
        query,
        suggestions: [...new Set(suggestions)].slice(0, MAX_SUGGESTION_COUNT),
      };
    },
  };
}
