import type { Candidates } from './candidates';
import type { FoldedText } from './foldText';
import type { Query } from './parseQuery';
import { findEndWithTypo, MIN_LETTER_COUNT } from './typos';

interface Scan {
  terms: string[];
  indices: number[];
}

/** Returns the indices of the texts with a word that starts about as `term` does. */
type HeadLookup = (term: string) => number[];

function getHead(letters: string, start: number): string {
  return letters.slice(start, start + MIN_LETTER_COUNT);
}

/** Two heads that are at most one typo apart have a deletion in common. */
function listDeletions(head: string): string[] {
  const deletions: string[] = [];
  for (let index = 0; index < MIN_LETTER_COUNT; index++) {
    deletions.push(head.slice(0, index) + head.slice(index + 1));
  }
  return deletions;
}

function appendValue<Value>(
  lists: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const list = lists.get(key);
  if (list) {
    list.push(value);
  } else {
    lists.set(key, [value]);
  }
}

function sortUnique(indices: number[]): number[] {
  return [...new Set(indices)].sort((a, b) => a - b);
}

function createHeadLookup(texts: FoldedText[]): HeadLookup {
  const indicesByHead = new Map<string, number[]>();
  texts.forEach(({ letters, wordStarts }, index) => {
    for (const start of wordStarts) {
      appendValue(indicesByHead, getHead(letters, start), index);
    }
  });
  const headsByDeletion = new Map<string, string[]>();
  indicesByHead.forEach((_, head) => {
    for (const deletion of listDeletions(head)) {
      appendValue(headsByDeletion, deletion, head);
    }
  });
  return term =>
    sortUnique(
      listDeletions(getHead(term, 0))
        .flatMap(deletion => headsByDeletion.get(deletion) ?? [])
        .flatMap(head => indicesByHead.get(head)!),
    );
}

/**
 * Whether each of `terms` starts a word, but for one typo. Looser than
 * `matchWithTypo`, so that typing further can only remove matches.
 */
function isNearMatch(
  { letters, wordStarts }: FoldedText,
  terms: string[],
): boolean {
  let hasTypo = false;
  for (const term of terms) {
    if (!wordStarts.some(start => letters.startsWith(term, start))) {
      if (
        hasTypo ||
        wordStarts.every(start => findEndWithTypo(letters, start, term) === -1)
      ) {
        return false;
      }
      hasTypo = true;
    }
  }
  return true;
}

/**
 * Creates a function that lists the `texts` that `matchWithTypo` may accept. It
 * filters its previous result when the query extends the previous one.
 */
export function createTypoScanner(
  texts: FoldedText[],
): (query: Query) => Candidates {
  // Built on first use, which keeps it out of the time to open Search.
  let findByHead: HeadLookup | null = null;
  let previousScans: Scan[] = [];

  function scanTerms(terms: string[]): Scan[] {
    const longTerm = terms.find(term => term.length >= MIN_LETTER_COUNT);
    if (longTerm === undefined) {
      return [];
    }
    findByHead ??= createHeadLookup(texts);
    const previous = previousScans.find(scan =>
      scan.terms.every((term, index) => terms[index]?.startsWith(term)),
    );
    const indices = (previous?.indices ?? findByHead(longTerm)).filter(index =>
      isNearMatch(texts[index], terms),
    );
    return [{ terms, indices }];
  }

  return ({ letters, terms }) => {
    const termScans = terms.length > 1 ? scanTerms(terms) : [];
    previousScans = termScans.concat(scanTerms([letters]));
    const indices = sortUnique(previousScans.flatMap(scan => scan.indices));
    return position => indices[position];
  };
}
