import { ENGINE_IDS, type EngineId } from '../constants/engines';
import { removeInvisibleCharacters } from '../utils/removeInvisibleCharacters';

export interface RoutedQuery {
  /** The text without a known prefix and without extra whitespace. */
  query: string;
  /** The engine that a leading `!prefix ` selects. */
  prefixEngineId: EngineId | null;
}

/** CJK keyboards type the full-width exclamation mark. */
const LEADING_PREFIX = /^\s*[!！](\S+)\s/;

export function routeQuery(
  fieldText: string,
  enginePrefixes: Record<EngineId, string>,
): RoutedQuery {
  const text = removeInvisibleCharacters(fieldText);
  const match = LEADING_PREFIX.exec(text);
  const prefix = match?.[1].normalize('NFKC').toLowerCase();
  const prefixEngineId =
    ENGINE_IDS.find(engineId => enginePrefixes[engineId] === prefix) ?? null;
  const remainder = prefixEngineId ? text.replace(LEADING_PREFIX, '') : text;
  return { query: remainder.trim().replace(/\s+/g, ' '), prefixEngineId };
}
