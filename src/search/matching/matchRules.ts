import type { FoldedText, SpacedLetters } from './foldText';
import type { Query } from './parseQuery';
import type { TextRange } from './textRange';

/** Returns the matched ranges of `text.letters`, or null for no match. */
export type MatchRule = (text: FoldedText, query: Query) => TextRange[] | null;

/** The cost of `matchTerms` grows with the cube of the term count. */
const MAX_REORDERED_TERM_COUNT = 10;

export function spansSpace(
  text: SpacedLetters,
  { start, end }: TextRange,
): boolean {
  return text.spaceOffsets.some(offset => offset > start && offset < end);
}

/**
 * Matches the whole query at `start`. A space on either side needs a word
 * boundary on the other: "wi fi" and "wifi" are "Wi-Fi", but "jo s" is not
 * "Joseph" and "toma" is not "Tom Adams".
 */
function matchPhraseAt(
  text: FoldedText,
  query: Query,
  start: number,
): TextRange[] | null {
  if (!text.letters.startsWith(query.letters, start)) {
    return null;
  }
  const end = start + query.letters.length;
  const hasSameSpaces =
    query.spaceOffsets.every(offset =>
      text.wordStarts.includes(start + offset),
    ) &&
    text.spaceOffsets.every(
      offset =>
        offset <= start ||
        offset >= end ||
        query.wordStarts.includes(offset - start),
    );
  return hasSameSpaces ? [{ start, end }] : null;
}

export function canMatchTerms(text: FoldedText, terms: string[]): boolean {
  return (
    terms.length <= text.wordStarts.length &&
    terms.length <= MAX_REORDERED_TERM_COUNT
  );
}

/** Matches each of `terms` at a different word start of `text`, in any order. */
export function matchTerms(
  text: FoldedText,
  terms: string[],
): TextRange[] | null {
  if (!canMatchTerms(text, terms)) {
    return null;
  }
  const ranges: TextRange[] = [];
  // Longest first, so that "a" cannot take the only word that "ann" starts.
  for (const term of [...terms].sort((a, b) => b.length - a.length)) {
    const start = text.wordStarts.find(
      offset =>
        text.letters.startsWith(term, offset) &&
        !ranges.some(range => range.start === offset),
    );
    if (start === undefined) {
      return null;
    }
    ranges.push({ start, end: start + term.length });
  }
  return ranges;
}

export const matchPrefix: MatchRule = (text, query) =>
  matchPhraseAt(text, query, 0);

export const matchWords: MatchRule = (text, query) => {
  for (const start of text.wordStarts) {
    const ranges = matchPhraseAt(text, query, start);
    if (ranges) {
      return ranges;
    }
  }
  return query.terms.length > 1 ? matchTerms(text, query.terms) : null;
};

/**
 * A query of one word spans a space only from the start of a word: "playstore"
 * is in "Google Play Store", but "cam" is not in "Music Amp".
 */
export function matchSubstring(
  text: SpacedLetters,
  query: Query,
): TextRange[] | null {
  let start = text.letters.indexOf(query.letters);
  while (start !== -1) {
    const range = { start, end: start + query.letters.length };
    if (
      start === 0 ||
      query.wordStarts.length > 1 ||
      text.spaceOffsets.includes(start) ||
      !spansSpace(text, range)
    ) {
      return [range];
    }
    start = text.letters.indexOf(query.letters, start + 1);
  }
  return null;
}

export function getInitials({ letters, wordStarts }: FoldedText): string {
  let initials = '';
  for (const start of wordStarts) {
    initials += letters[start];
  }
  return initials;
}

export const matchInitials: MatchRule = (text, query) =>
  query.terms.length === 1 && getInitials(text).startsWith(query.letters)
    ? text.wordStarts
        .slice(0, query.letters.length)
        .map(start => ({ start, end: start + 1 }))
    : null;
