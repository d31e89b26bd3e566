import { type Candidates, createHaystack, createScanner } from './candidates';
import type { Field } from './createEntry';
import type { Ranking } from './createRanking';
import { createTypoScanner } from './createTypoScanner';
import type { FoldedText } from './foldText';
import {
  getInitials,
  type MatchRule,
  matchInitials,
  matchPrefix,
  matchSubstring,
  matchWords,
} from './matchRules';
import type { Query } from './parseQuery';
import type { SearchItem } from './searchItem';
import { matchWithTypo } from './typos';

/** Bounds the cost per candidate of a pasted text with hundreds of terms. */
const MAX_NEEDLE_COUNT = 4;

/** The tiers that labels and aliases have in common. */
export interface TextTiers<Item extends SearchItem> {
  /** Adds the prefix, word, substring and initials tiers. */
  addExactTiers(ranking: Ranking<Item>, query: Query): void;
  addTypoTier(ranking: Ranking<Item>, query: Query): void;
}

/** `findPrefixCandidates` replaces the scan for the first tier. */
export function createTextTiers<Item extends SearchItem>(
  fields: Field<Item, FoldedText>[],
  findPrefixCandidates?: (query: Query) => Candidates,
): TextTiers<Item> {
  const texts = fields.map(field => field.value);
  const scanLetters = createScanner(
    createHaystack(texts.map(text => text.letters)),
  );
  const scanInitials = createScanner(createHaystack(texts.map(getInitials)));
  const scanTypos = createTypoScanner(texts);

  return {
    addExactTiers(ranking, query) {
      const addTier = (rule: MatchRule, candidates: Candidates): void =>
        ranking.addTier(fields, candidates, ({ value }) => rule(value, query));
      const candidates = scanLetters(query.terms.slice(0, MAX_NEEDLE_COUNT));
      if (candidates(0) !== undefined) {
        addTier(matchPrefix, findPrefixCandidates?.(query) ?? candidates);
        addTier(matchWords, candidates);
        addTier(matchSubstring, candidates);
      }
      addTier(matchInitials, scanInitials([query.letters]));
    },
    addTypoTier(ranking, query) {
      ranking.addTier(fields, scanTypos(query), ({ value }) =>
        matchWithTypo(value, query),
      );
    },
  };
}
