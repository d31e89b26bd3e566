import { removeInvisibleCharacters } from './removeInvisibleCharacters';

const FULL_WIDTH_OFFSET = 0xfee0;

/** A run of digits and separators, or one other character. */
const TOKEN = /[\d.,](?:[\d.,']| (?=\d))*|\S/g;

/** Converts the digits, operators and spaces of any keyboard to ASCII. */
export function convertToAscii(text: string): string {
  return (
    removeInvisibleCharacters(text)
      // NFKC is avoided because it turns 2² into 22.
      .replace(/[！-～]/g, character =>
        String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
      )
      // Arabic, Persian and Devanagari digits.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit =>
        String(digit.charCodeAt(0) % 16),
      )
      .replace(/[\u0966-\u096F]/g, digit => String(digit.charCodeAt(0) - 0x966))
      .replace(/\u066A/g, '%')
      .replace(/\u066B/g, '.')
      .replace(/[’\u066C]/g, "'")
      .replace(/[−\u2010-\u2014]/g, '-')
      .replace(/÷/g, '/')
      .replace(/[×∗⋅]/g, '*')
      .replace(/\s+/g, ' ')
  );
}

/**
 * Splits `text` into number literals and single characters, with operators in
 * ASCII and no trailing `=`. It does not validate the tokens.
 */
export function tokenizeExpression(text: string): string[] {
  const expression = convertToAscii(text)
    .replace(/[=] ?$/, '')
    .replace(/% ?of\b/gi, '%*')
    // The x of a hexadecimal literal such as 0x10 is not a multiplication.
    .replace(
      /((?:^|[^\d.,])0x\d)|x/gi,
      (_match, hexPrefix?: string) => hexPrefix ?? '*',
    );
  return expression.match(TOKEN) ?? [];
}
