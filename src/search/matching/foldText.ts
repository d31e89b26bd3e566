import {
  type FoldFunction,
  type CharacterKind,
  foldCharacter,
} from './foldCharacter';

/** Text in the form that is compared. Offsets index `letters`. */
export interface FoldedText {
  /** Folded letters and digits, with no separators: "Wi-Fi Map" is "wifimap". */
  letters: string;
  /** Where words start, after a space, a symbol or a camel-case boundary. */
  wordStarts: number[];
  /** The subset of `wordStarts` that follow a space, without offset 0. */
  spaceOffsets: number[];
}

export type SpacedLetters = Pick<FoldedText, 'letters' | 'spaceOffsets'>;

const NON_LATIN_LETTER = /[\u0370-\uffff]/;

function addVoicingMark(letters: string, mark: string): string {
  const combiningMark = mark.normalize('NFKD').trim();
  const voiced = (letters.slice(-1) + combiningMark).normalize('NFC');
  return letters !== '' && voiced.length === 1
    ? letters.slice(0, -1) + voiced
    : letters;
}

/** Whether a letter of `kind` starts a word, after a word of `wordLength`. */
function isWordBoundary(
  previousKind: CharacterKind,
  kind: CharacterKind,
  wordLength: number,
): boolean {
  switch (previousKind) {
    case 'uppercase':
      return kind === 'syllable';
    case 'lowercase':
    case 'uncased':
      return kind === 'syllable' || kind === 'uppercase';
    case 'apostrophe':
      // "O'Dwyer" and "l'eau" are two words; "Theo's" is one.
      return wordLength <= 1 || kind !== 'lowercase';
    default:
      return true;
  }
}

/**
 * Folds `text` with `fold`. If `sourceOffsets` is given, it receives the offset
 * in `text` of each code unit of the resulting `letters`.
 */
export function foldText(
  text: string,
  fold: FoldFunction = foldCharacter,
  sourceOffsets?: number[],
): FoldedText {
  const wordStarts: number[] = [];
  const spaceOffsets: number[] = [];
  let letters = '';
  let wordStart = 0;
  let capitalOffset = 0;
  let previousKind: CharacterKind = 'space';

  for (let offset = 0; offset < text.length; offset++) {
    const codePoint = text.codePointAt(offset)!;
    const { kind, letters: newLetters } = fold(codePoint);
    if (newLetters !== '') {
      if (kind !== previousKind || kind === 'syllable') {
        const wordLength = letters.length - wordStart;
        if (isWordBoundary(previousKind, kind, wordLength)) {
          wordStart = letters.length;
          wordStarts.push(wordStart);
        } else if (
          kind === 'lowercase' &&
          capitalOffset > wordStart &&
          previousKind === 'uppercase'
        ) {
          // The last capital of a run starts a word: "VLCPlayer".
          wordStart = capitalOffset;
          wordStarts.push(wordStart);
        }
        if (previousKind === 'space' && letters !== '') {
          spaceOffsets.push(letters.length);
        }
        previousKind = kind;
      }
      if (kind === 'uppercase') {
        capitalOffset = letters.length;
      }
      letters += newLetters;
      while (sourceOffsets && sourceOffsets.length < letters.length) {
        sourceOffsets.push(offset);
      }
    } else if (kind === 'voicingMark') {
      letters = addVoicingMark(letters, text[offset]);
    } else if (kind !== 'ignored' && previousKind !== 'space') {
      previousKind = kind;
    }
    if (codePoint > 0xffff) {
      offset++;
    }
  }
  return { letters, wordStarts, spaceOffsets };
}

/** Returns the parts of `text` that spaces separate. */
export function splitAtSpaces({ letters, spaceOffsets }: FoldedText): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const end of spaceOffsets) {
    parts.push(letters.slice(start, end));
    start = end;
  }
  parts.push(letters.slice(start));
  return parts;
}

export function hasNonLatinLetters({ letters }: FoldedText): boolean {
  return NON_LATIN_LETTER.test(letters);
}
