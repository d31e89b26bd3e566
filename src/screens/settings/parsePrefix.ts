import * as v from 'valibot';
import { ENGINE_IDS, type EngineId } from '../../constants/engines';
import { prefixSchema } from '../../store/schemas';

const ERRORS_BY_ISSUE_TYPE = {
  string: 'empty',
  non_empty: 'empty',
  regex: 'invalidCharacter',
  max_length: 'tooLong',
} as const;

interface ParsedPrefix {
  prefix: string;
  error?: 'empty' | 'invalidCharacter' | 'tooLong' | 'duplicate';
  /** The engine that already has `prefix`, when `error` is `duplicate`. */
  conflictingEngineId?: EngineId;
}

/** Normalises `text` (`!DDG ` becomes `ddg`) and validates it as the prefix of `engineId`. */
export function parsePrefix(
  text: string,
  engineId: EngineId,
  prefixes: Record<EngineId, string>,
): ParsedPrefix {
  // NFKC folds the full-width characters of East Asian keyboards.
  const prefix = text
    .normalize('NFKC')
    .replace(/^[\s!]+/, '')
    .trim()
    .toLowerCase();
  const { issues } = v.safeParse(prefixSchema, prefix);
  if (issues) {
    return { prefix, error: ERRORS_BY_ISSUE_TYPE[issues[0].type] };
  }
  const conflictingEngineId = ENGINE_IDS.find(
    id => id !== engineId && prefixes[id] === prefix,
  );
  return conflictingEngineId
    ? { prefix, error: 'duplicate', conflictingEngineId }
    : { prefix };
}
