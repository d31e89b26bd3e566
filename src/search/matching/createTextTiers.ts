import {
  type Candidates,
  createHaystack,
  createScanner,
  mergeCandidates,
} from './candidates';
import type { Field } from './createEntry';
import type { Ranking } from './createRanking';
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

/** The tiers that labels and aliases have in common. */
export interface TextTiers<Item extends SearchItem> {
  /** Adds the prefix, word, substring and initials tiers. */
  addExactTiers(ranking: Ranking<Item>, query: Query): void;
  /** `fragments` is the result of `listTypoFragments(query)`. */
  addTypoTier(
    ranking: Ranking<Item>,
    query: Query,
    fragments: string[][],
  ): void;
}

/** `findPrefixCandidates` replaces the scan for the first tier. */
export function createTextTiers<Item extends SearchItem>(
  fields: Field<Item, FoldedText>[],
  findPrefixCandidates?: (query: Query) => Candidates,
): TextTiers<Item> {
  const haystack = createHaystack(fields.map(({ value }) => value.letters));
  const scanLetters = createScanner(haystack);
  const scanInitials = createScanner(
    createHaystack(fields.map(({ value }) => getInitials(value))),
  );
  // One scanner per set of fragments, since each narrows its own previous scan.
  const typoScanners = [haystack, haystack, haystack].map(createScanner);

  return {
    addExactTiers(ranking, query) {
      const addTier = (rule: MatchRule, candidates: Candidates): void =>
        ranking.addTier(fields, candidates, ({ value }) => rule(value, query));
      const candidates = scanLetters(query.terms);
      addTier(matchPrefix, findPrefixCandidates?.(query) ?? candidates);
      addTier(matchWords, candidates);
      addTier(matchSubstring, candidates);
      addTier(matchInitials, scanInitials([query.letters]));
    },
    addTypoTier(ranking, query, fragments) {
      const candidates = mergeCandidates(
        fragments.map((needles, index) => typoScanners[index](needles)),
      );
      ranking.addTier(fields, candidates, ({ value }) =>
        matchWithTypo(value, query),
      );
    },
  };
}
