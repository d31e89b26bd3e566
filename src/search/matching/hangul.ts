const FIRST_FINAL_CONSONANT = 0x11a8;

/** The keys that type each final consonant, in code point order. */
const FINAL_CONSONANT_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );

const COMPOUND_VOWEL_KEYS: Record<string, string | undefined> = {
  '\u116a': 'ㅗㅏ',
  '\u116b': 'ㅗㅐ',
  '\u116c': 'ㅗㅣ',
  '\u116f': 'ㅜㅓ',
  '\u1170': 'ㅜㅔ',
  '\u1171': 'ㅜㅣ',
  '\u1174': 'ㅡㅣ',
};

/**
 * Spells a conjoining jamo as the keys that type it. On the way to 서윤 a
 * keyboard shows 성, which is a prefix only if final ㅇ equals initial ㅇ.
 */
export function spellJamo(jamo: string): string {
  const keys =
    COMPOUND_VOWEL_KEYS[jamo] ??
    FINAL_CONSONANT_KEYS[jamo.charCodeAt(0) - FIRST_FINAL_CONSONANT];
  return keys?.normalize('NFKD') ?? jamo;
}
