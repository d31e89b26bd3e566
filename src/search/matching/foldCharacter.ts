import { spellJamo } from './hangul';

export type CharacterKind =
  | 'lowercase'
  | 'uppercase'
  | 'uncased'
  /** A romanised Han or Hangul character, which is a word of its own. */
  | 'syllable'
  | 'voicingMark'
  | 'space'
  | 'apostrophe'
  | 'symbol'
  | 'ignored';

export interface FoldedCharacter {
  kind: CharacterKind;
  /** What the character is compared as. Empty unless it is a letter or digit. */
  letters: string;
}

export type FoldFunction = (codePoint: number) => FoldedCharacter;

/** Diacritics, Hebrew and Arabic vowel points, tatweel, nukta and selectors. */
const ACCENTS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u093c\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe00-\ufe0f\ufe20-\ufe2f]/g;
const ALPHANUMERIC = /[\p{L}\p{M}\p{N}]/u;
const FORMAT_CONTROL = /\p{Cf}/u;
const APOSTROPHE = /['`´‘’ʻʼ＇]/;
const VOICING_MARK = /\u3099|\u309a|[\u309b\u309c\uff9e\uff9f]/;
const HIRAGANA = /[ぁ-ゖ]/;
const JAMO = /[\u1100-\u11ff]/;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** The zeros of the Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

/** Lowercase letters that have an equivalent but no Unicode decomposition. */
const LETTER_EQUIVALENTS: Record<string, string | undefined> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ə: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ς: 'σ',
  '\u0671': '\u0627', // Alef wasla as alef.
  '\u0629': '\u0647', // Teh marbuta as heh.
  '\u0649': '\u064a', // Alef maksura as yeh.
  '\u06cc': '\u064a', // Persian yeh as Arabic yeh.
  '\u06a9': '\u0643', // Persian kaf as Arabic kaf.
};

function foldBaseLetter(letter: string): string {
  const code = letter.charCodeAt(0);
  if (JAMO.test(letter)) {
    return spellJamo(letter);
  }
  if (HIRAGANA.test(letter)) {
    return String.fromCharCode(code + HIRAGANA_TO_KATAKANA_OFFSET);
  }
  const zero = DIGIT_ZEROS.find(start => code >= start && code < start + 10);
  return zero ? String(code - zero) : (LETTER_EQUIVALENTS[letter] ?? letter);
}

function foldLetter(character: string): string {
  const decomposed = character.normalize('NFKD').toLowerCase();
  const letters = Array.from(decomposed.replace(ACCENTS, ''))
    .filter(letter => ALPHANUMERIC.test(letter))
    .map(foldBaseLetter)
    .join('');
  // A voiced kana stays one letter, so that カ is no prefix of ガ.
  return VOICING_MARK.test(letters) ? letters.normalize('NFC') : letters;
}

function classifyCharacter(character: string): FoldedCharacter {
  if (FORMAT_CONTROL.test(character)) {
    return { kind: 'ignored', letters: '' };
  }
  if (/\s/.test(character)) {
    return { kind: 'space', letters: '' };
  }
  if (APOSTROPHE.test(character)) {
    return { kind: 'apostrophe', letters: '' };
  }
  if (VOICING_MARK.test(character)) {
    return { kind: 'voicingMark', letters: '' };
  }
  if (!ALPHANUMERIC.test(character)) {
    return { kind: 'symbol', letters: '' };
  }
  const letters = foldLetter(character);
  if (letters === '') {
    return { kind: 'ignored', letters };
  }
  if (character !== character.toLowerCase()) {
    return { kind: 'uppercase', letters };
  }
  const isUncased = character === character.toUpperCase();
  return { kind: isUncased ? 'uncased' : 'lowercase', letters };
}

/** Runs `fold` once per distinct character, since normalising is slow. */
export function createFoldFunction(
  fold: (character: string) => FoldedCharacter,
): FoldFunction {
  const cache = new Map<number, FoldedCharacter>();
  return codePoint => {
    let folded = cache.get(codePoint);
    if (folded === undefined) {
      folded = fold(String.fromCodePoint(codePoint));
      cache.set(codePoint, folded);
    }
    return folded;
  };
}

/** Removes the differences of case, accent, width and kana script. */
export const foldCharacter = createFoldFunction(classifyCharacter);
