import { convertToAscii } from '../utils/tokenizeExpression';

/** Like `convertToAscii`, and reads ー after a digit as the hyphen that Japanese keyboards mean. */
export function normalizeSymbols(text: string): string {
  return convertToAscii(text).replace(/(\d)ー/g, '$1-');
}
