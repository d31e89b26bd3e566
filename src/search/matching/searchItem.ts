export interface SearchItem {
  id: string;
  label: string;
  keywords?: readonly string[];
  phoneNumbers?: readonly string[];
}

export interface SearchMatch<Item extends SearchItem = SearchItem> {
  item: Item;
  /** Set when this keyword matched and the label did not. */
  matchedKeyword?: string;
  /** Set when this number matched and the label did not. */
  matchedPhoneNumber?: string;
}
