import type { FoldedText } from './foldText';
import {
  canMatchTerms,
  type MatchRule,
  matchTerms,
  spansSpace,
} from './matchRules';
import type { TextRange } from './textRange';

export const MIN_LETTER_COUNT = 4;
/** Digits, and jamo other than vowels, so that a Hangul syllable counts once. */
const UNCOUNTED_LETTERS = /[\d\u1100-\u115f]/g;

export function allowsTypo(letters: string): boolean {
  return letters.replace(UNCOUNTED_LETTERS, '').length >= MIN_LETTER_COUNT;
}

/** Returns where `term` ends if it is at `start` with at most one typo, or -1. */
export function findEndWithTypo(
  letters: string,
  start: number,
  term: string,
): number {
  let index = 0;
  while (index < term.length && letters[start + index] === term[index]) {
    index++;
  }
  const end = start + term.length;
  const offset = start + index;
  const rest = term.slice(index + 1);
  const isSwap =
    letters[offset] === term[index + 1] &&
    letters[offset + 1] === term[index] &&
    letters.startsWith(rest.slice(1), offset + 2);
  if (index === term.length || isSwap) {
    return end;
  }
  if (letters.startsWith(rest, offset)) {
    return end - 1; // The term has an extra letter.
  }
  if (letters.startsWith(rest, offset + 1)) {
    return end; // The term has a wrong letter.
  }
  const lacksLetter = letters.startsWith(term.slice(index), offset + 1);
  return lacksLetter ? end + 1 : -1;
}

function findTermWithTypo(
  text: FoldedText,
  term: string,
  isAllowed: (range: TextRange) => boolean,
): TextRange | null {
  for (const start of text.wordStarts) {
    const end = findEndWithTypo(text.letters, start, term);
    if (end !== -1 && isAllowed({ start, end })) {
      return { start, end };
    }
  }
  return null;
}

/** Matches the terms in any order, with the typo in one that is long enough. */
const matchTermsWithTypo: MatchRule = (text, { terms }) => {
  for (let index = 0; index < terms.length; index++) {
    const otherTerms = terms.filter((_, otherIndex) => otherIndex !== index);
    const ranges = matchTerms(text, otherTerms);
    const typoRange =
      ranges &&
      allowsTypo(terms[index]) &&
      findTermWithTypo(text, terms[index], ({ start }) =>
        ranges.every(range => range.start !== start),
      );
    if (typoRange) {
      return [...ranges, typoRange];
    }
  }
  return null;
};

function countWords(text: FoldedText, { start, end }: TextRange): number {
  return text.wordStarts.filter(offset => offset >= start && offset < end)
    .length;
}

/**
 * Matches at a word start, with one wrong, missing, extra or swapped letter. A
 * missing or extra space would be a second typo: "what is" is not "WhatsApp".
 */
export const matchWithTypo: MatchRule = (text, query) => {
  const range = findTermWithTypo(text, query.letters, candidate =>
    query.wordStarts.length > 1
      ? countWords(text, candidate) >= query.terms.length
      : !spansSpace(text, candidate),
  );
  if (range) {
    return [range];
  }
  const mayMatchTerms =
    query.terms.length > 1 && canMatchTerms(text, query.terms);
  return mayMatchTerms ? matchTermsWithTypo(text, query) : null;
};
