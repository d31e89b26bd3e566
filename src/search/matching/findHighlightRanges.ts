import { type FoldFunction, foldCharacter } from './foldCharacter';
import { type FoldedText, foldText, hasNonLatinLetters } from './foldText';
import {
  type MatchRule,
  matchInitials,
  matchSubstring,
  matchWords,
} from './matchRules';
import { parseQuery, type Query } from './parseQuery';
import {
  matchPhoneNumber,
  parsePhoneNumber,
  parsePhoneQuery,
} from './phoneNumbers';
import { romanizeCharacter } from './romanizeCharacter';
import type { TextRange } from './textRange';
import { allowsTypo, matchWithTypo } from './typos';

interface Spelling {
  folded: FoldedText;
  sourceOffsets: number[];
}

/** A character with the marks and jamo that are drawn as part of it. */
const GRAPHEME = /^.[\p{M}\u1160-\u11ff\uff9e\uff9f]*/u;

function createSpelling(text: string, fold: FoldFunction): Spelling {
  const sourceOffsets: number[] = [];
  return { folded: foldText(text, fold, sourceOffsets), sourceOffsets };
}

/** Converts `ranges` of folded letters to sorted, disjoint ranges of `text`. */
function mapToSource(
  text: string,
  { sourceOffsets }: Spelling,
  ranges: TextRange[],
): TextRange[] {
  const sourceRanges: TextRange[] = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const start = sourceOffsets[range.start];
    const lastOffset = sourceOffsets[range.end - 1];
    const end = lastOffset + GRAPHEME.exec(text.slice(lastOffset))![0].length;
    const previous = sourceRanges[sourceRanges.length - 1];
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      sourceRanges.push({ start, end });
    }
  }
  return sourceRanges;
}

function findFoldedRanges(text: string, query: Query): TextRange[] {
  const spellings = [createSpelling(text, foldCharacter)];
  const phoneQuery = parsePhoneQuery(query);
  const phoneRanges =
    phoneQuery && matchPhoneNumber(parsePhoneNumber(text), phoneQuery);
  if (phoneRanges) {
    return mapToSource(text, spellings[0], phoneRanges);
  }
  if (hasNonLatinLetters(spellings[0].folded)) {
    spellings.push(createSpelling(text, romanizeCharacter));
  }
  // `matchWords` tries the first word first, so it covers `matchPrefix`.
  const rules: MatchRule[] = [matchWords, matchSubstring, matchInitials];
  if (allowsTypo(query.letters)) {
    rules.push(matchWithTypo);
  }
  for (const rule of rules) {
    for (const spelling of spellings) {
      const ranges = rule(spelling.folded, query);
      if (ranges) {
        return mapToSource(text, spelling, ranges);
      }
    }
  }
  return [];
}

/**
 * Returns the sorted, disjoint ranges of `text` that `queryText` matches. `text`
 * is a label, a keyword, a phone number or a file name.
 */
export function findHighlightRanges(
  text: string,
  queryText: string,
): TextRange[] {
  const query = parseQuery(queryText);
  const literalMatch = query.literal?.pattern.exec(text);
  if (literalMatch) {
    const start = literalMatch.index;
    const end = start + literalMatch[0].length;
    // An emoji must not be split from its variation selector.
    return [{ start, end: text[end] === '\ufe0f' ? end + 1 : end }];
  }
  return query.letters === '' ? [] : findFoldedRanges(text, query);
}
