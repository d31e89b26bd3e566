import type { Candidates } from './candidates';
import type { Field } from './createEntry';
import type { SearchItem, SearchMatch } from './searchItem';

/** Collects the best matches of one query. Tiers are added best first. */
export interface Ranking<Item extends SearchItem> {
  readonly matches: SearchMatch<Item>[];
  isFull(): boolean;
  /**
   * Appends the items of the `candidates` that `isMatch` accepts: preferred
   * items first, then the rest in the order of `fields`.
   */
  addTier<Value>(
    fields: Field<Item, Value>[],
    candidates: Candidates,
    isMatch: (field: Field<Item, Value>) => unknown,
  ): void;
}

export function createRanking<Item extends SearchItem>(
  limit: number,
  preferredIds: readonly string[],
): Ranking<Item> {
  const matches: SearchMatch<Item>[] = [];
  const matchedItems = new Set<Item>();
  const pendingIds = new Set(preferredIds);
  const isFull = (): boolean => matches.length >= limit;
  const getPreference = ({ item }: SearchMatch<Item>): number =>
    preferredIds.indexOf(item.id);

  return {
    matches,
    isFull,
    addTier(fields, candidates, isMatch) {
      const tierStart = matches.length;
      const preferredMatches: SearchMatch<Item>[] = [];
      // Past the limit, only a preferred item can still enter the ranking.
      for (
        let position = 0;
        matches.length < limit || (tierStart < limit && pendingIds.size > 0);
        position++
      ) {
        const index = candidates(position);
        if (index === undefined) {
          break;
        }
        const field = fields[index];
        const { item } = field.match;
        const isEligible = matches.length < limit || pendingIds.has(item.id);
        if (isEligible && isMatch(field) && !matchedItems.has(item)) {
          matchedItems.add(item);
          const isPreferred = pendingIds.delete(item.id);
          (isPreferred ? preferredMatches : matches).push(field.match);
        }
      }
      if (preferredMatches.length > 0) {
        preferredMatches.sort((a, b) => getPreference(a) - getPreference(b));
        matches.splice(tierStart, 0, ...preferredMatches);
        matches.splice(limit);
      }
    },
  };
}
