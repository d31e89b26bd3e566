import { type FoldedText, foldText, splitAtSpaces } from './foldText';

/** A query whose symbols carry its meaning, so it is matched as it was typed. */
export interface LiteralQuery {
  pattern: RegExp;
  /** A symbol that every match contains. */
  symbol: string;
}

export interface Query extends FoldedText {
  source: string;
  /** The folded parts of the query that spaces separate. */
  terms: string[];
  literal: LiteralQuery | null;
}

/** The suffix of names such as "C++", "F#" and "Disney+". */
const NAME_SUFFIX = /[a-z]([+#])(?![a-z\d])/i;
const FILE_EXTENSION = /^\.[a-z\d]+$/i;
/** Bounds the time to compile the pattern of a pasted text. */
const MAX_LITERAL_LENGTH = 100;
const VARIATION_SELECTORS = /[\ufe0e\ufe0f]/g;

function parseLiteral(source: string, letters: string): LiteralQuery | null {
  const suffix = NAME_SUFFIX.exec(source)?.[1];
  const isExtension = source[0] === '.' && FILE_EXTENSION.test(source);
  if (letters !== '' && suffix === undefined && !isExtension) {
    return null;
  }
  const characters = Array.from(
    source.replace(VARIATION_SELECTORS, '').replace(/\s/g, ''),
  ).slice(0, MAX_LITERAL_LENGTH);
  if (characters.length === 0) {
    return null;
  }
  const pattern = characters
    .map(character => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'))
    .join('[\\s\\ufe0e\\ufe0f]*');
  return { pattern: new RegExp(pattern, 'i'), symbol: suffix ?? characters[0] };
}

export function parseQuery(source: string): Query {
  // Lowercased first, because capitals in a query are not word boundaries.
  const folded = foldText(source.toLowerCase());
  return {
    source,
    letters: folded.letters,
    wordStarts: folded.wordStarts,
    spaceOffsets: folded.spaceOffsets,
    terms: splitAtSpaces(folded),
    literal: parseLiteral(source, folded.letters),
  };
}
