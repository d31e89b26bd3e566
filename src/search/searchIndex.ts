import { mapInBatches } from './mapInBatches';
import {
  createHaystack,
  createScanner,
  findByPrefix,
} from './matching/candidates';
import {
  compareEntries,
  createEntry,
  type Entry,
} from './matching/createEntry';
import { createRanking, type Ranking } from './matching/createRanking';
import { createTextTiers } from './matching/createTextTiers';
import { parseQuery, type Query } from './matching/parseQuery';
import { matchPhoneNumber, parsePhoneQuery } from './matching/phoneNumbers';
import type { SearchItem, SearchMatch } from './matching/searchItem';
import { allowsTypo } from './matching/typos';

export type { SearchItem, SearchMatch };

export interface SearchIndex<Item extends SearchItem = SearchItem> {
  /**
   * Returns at most `limit` matches, best tier first. Within a tier, the items
   * of `preferredIds` come first, in that order, and the rest follow by label.
   */
  findMatches(
    query: string,
    limit: number,
    preferredIds?: readonly string[],
  ): SearchMatch<Item>[];
}

function indexEntries<Item extends SearchItem>(
  entries: Entry<Item>[],
): SearchIndex<Item> {
  // Every list below is in label order, so a scan can stop at the limit.
  entries.sort(compareEntries);
  const sortKeys = entries.map(entry => entry.sortKey);
  const labelTiers = createTextTiers(entries, ({ letters, wordStarts }) =>
    findByPrefix(sortKeys, letters.slice(0, wordStarts[1])),
  );
  const aliasTiers = createTextTiers(entries.flatMap(entry => entry.aliases));
  const scanLabels = createScanner(
    createHaystack(entries.map(({ match }) => match.item.label)),
  );
  const phoneNumbers = entries.flatMap(entry => entry.phoneNumbers);
  const scanDigits = createScanner(
    createHaystack(phoneNumbers.map(({ value }) => value.digits)),
  );

  function addLiteralTier(ranking: Ranking<Item>, { literal }: Query): void {
    if (literal) {
      ranking.addTier(entries, scanLabels([literal.symbol]), ({ match }) =>
        literal.pattern.test(match.item.label),
      );
    }
  }

  function addPhoneTier(ranking: Ranking<Item>, query: Query): void {
    const phoneQuery = parsePhoneQuery(query);
    if (phoneQuery) {
      // The last reading is the shortest, so every match contains its digits.
      const [{ nationalDigits }] = phoneQuery.readings.slice(-1);
      ranking.addTier(phoneNumbers, scanDigits([nationalDigits]), ({ value }) =>
        matchPhoneNumber(value, phoneQuery),
      );
    }
  }

  return {
    findMatches(queryText, limit, preferredIds = []) {
      const query = parseQuery(queryText);
      const ranking = createRanking<Item>(limit, preferredIds);
      addLiteralTier(ranking, query);
      if (query.letters === '') {
        return ranking.matches;
      }
      labelTiers.addExactTiers(ranking, query);
      if (ranking.isFull()) {
        return ranking.matches;
      }
      aliasTiers.addExactTiers(ranking, query);
      addPhoneTier(ranking, query);
      if (ranking.matches.length === 0 && allowsTypo(query.letters)) {
        labelTiers.addTypoTier(ranking, query);
        aliasTiers.addTypoTier(ranking, query);
      }
      return ranking.matches;
    },
  };
}

export function createSearchIndex<Item extends SearchItem>(
  items: readonly Item[],
): SearchIndex<Item> {
  return indexEntries(items.map(createEntry));
}

/** Like `createSearchIndex`, but awaits `yieldToInput` between batches of items. */
export async function createSearchIndexInBatches<Item extends SearchItem>(
  items: readonly Item[],
  yieldToInput: () => Promise<void>,
): Promise<SearchIndex<Item>> {
  return indexEntries(await mapInBatches(items, createEntry, yieldToInput));
}
