import {
  type FoldedText,
  foldText,
  hasNonLatinLetters,
  splitAtSpaces,
} from './foldText';
import { parsePhoneNumber, type PhoneNumber } from './phoneNumbers';
import { romanizeCharacter } from './romanizeCharacter';
import type { SearchItem, SearchMatch } from './searchItem';

/** One searchable value of an item, with the result that it gives. */
export interface Field<Item extends SearchItem, Value> {
  value: Value;
  match: SearchMatch<Item>;
}

/** An item with all of its text folded. */
export interface Entry<Item extends SearchItem> extends Field<
  Item,
  FoldedText
> {
  /** The folded label with its spaces, so "Ann Lee" sorts before "Anna". */
  sortKey: string;
  /** Keywords, and the transliterations of the label and the keywords. */
  aliases: Field<Item, FoldedText>[];
  phoneNumbers: Field<Item, PhoneNumber>[];
}

export function createEntry<Item extends SearchItem>(item: Item): Entry<Item> {
  const value = foldText(item.label);
  const match = { item };
  const aliases: Field<Item, FoldedText>[] = [];
  if (hasNonLatinLetters(value)) {
    aliases.push({ value: foldText(item.label, romanizeCharacter), match });
  }
  item.keywords?.forEach(keyword => {
    const alias = {
      value: foldText(keyword),
      match: { item, matchedKeyword: keyword },
    };
    aliases.push(alias);
    if (hasNonLatinLetters(alias.value)) {
      aliases.push({ ...alias, value: foldText(keyword, romanizeCharacter) });
    }
  });
  const phoneNumbers = (item.phoneNumbers ?? []).map(phoneNumber => ({
    value: parsePhoneNumber(phoneNumber),
    match: { item, matchedPhoneNumber: phoneNumber },
  }));
  const sortKey = splitAtSpaces(value).join(' ');
  return { value, match, sortKey, aliases, phoneNumbers };
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Orders by label, and then by id so that the input order has no effect. */
export function compareEntries(
  a: Entry<SearchItem>,
  b: Entry<SearchItem>,
): number {
  if (a.sortKey !== b.sortKey) {
    return a.sortKey < b.sortKey ? -1 : 1;
  }
  return (
    compareText(a.match.item.label, b.match.item.label) ||
    compareText(a.match.item.id, b.match.item.id)
  );
}
