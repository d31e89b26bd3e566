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

/** Most items have no aliases or numbers; sharing one array saves memory. */
const NO_FIELDS: never[] = [];

function romanizeField<Item extends SearchItem>(
  text: string,
  { value, match }: Field<Item, FoldedText>,
): Field<Item, FoldedText>[] {
  return hasNonLatinLetters(value)
    ? [{ value: foldText(text, romanizeCharacter), match }]
    : NO_FIELDS;
}

function createKeywordFields<Item extends SearchItem>(
  item: Item,
  keyword: string,
): Field<Item, FoldedText>[] {
  const field = {
    value: foldText(keyword),
    match: { item, matchedKeyword: keyword },
  };
  return [field, ...romanizeField(keyword, field)];
}

export function createEntry<Item extends SearchItem>(item: Item): Entry<Item> {
  const { label, keywords, phoneNumbers } = item;
  const value = foldText(label);
  const match = { item };
  const romanizedFields = romanizeField(label, { value, match });
  return {
    value,
    match,
    sortKey: splitAtSpaces(value).join(' '),
    aliases: keywords
      ? romanizedFields.concat(
          keywords.flatMap(keyword => createKeywordFields(item, keyword)),
        )
      : romanizedFields,
    phoneNumbers:
      phoneNumbers?.map(phoneNumber => ({
        value: parsePhoneNumber(phoneNumber),
        match: { item, matchedPhoneNumber: phoneNumber },
      })) ?? NO_FIELDS,
  };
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
