import { parseWebUrl } from '../utils/parseWebUrl';
import { normalizeSymbols } from './normalizeSymbols';

const MIN_QUERY_LENGTH = 2;
const WORD_SEPARATOR = /[ ,;!?<>()[\]"'“”‘«»]/;

/** Each pattern also matches the unfinished text, since a pause in typing sends it. */
const SENSITIVE_PATTERNS = [
  // An engine prefix.
  /^!\S*$/,
  // An email address.
  /\S@/,
  // A URL.
  /:\/|\b(https?:|www\.|localhost:)|\w\.\w+[/:]/i,
  // Arithmetic or a phone number.
  /^(?=.*\d)[xX\P{L}]+$/u,
  /\d ?% ?of\b/i,
  // A phone number among other words.
  /\d([ ()./-]{0,3}\d){6}/,
];

/** Whether `query` may be sent to an engine before the user submits it. */
export function isSafeToSuggest(query: string): boolean {
  const text = normalizeSymbols(query);
  return (
    [...text].length >= MIN_QUERY_LENGTH &&
    !SENSITIVE_PATTERNS.some(pattern => pattern.test(text)) &&
    !text.split(WORD_SEPARATOR).some(word => parseWebUrl(word))
  );
}
