import {
  evaluateExpression,
  getEvaluation,
  type ExpressionError,
} from '../utils/evaluateExpression';
import { parseWebUrl, type WebUrl } from '../utils/parseWebUrl';
import { tokenizeExpression } from '../utils/tokenizeExpression';
import { normalizeSymbols } from './normalizeSymbols';

export type QuickAnswer =
  | { type: 'arithmetic'; expression: string; result: string }
  | { type: 'arithmeticError'; error: ExpressionError }
  | { type: 'url'; url: WebUrl }
  | { type: 'email'; address: string }
  | { type: 'phone'; phoneNumber: string };

const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;

const OPERATOR_AFTER_OPERAND = /[\d)][-+*/%(]/;
const GROUP_WITH_LEADING_ZERO = /(^|[^\d.,' ])0\d/;
/** A slash can follow an area code, as in 030/1234567; 1000/2500 is a division. */
const PHONE_NUMBER = /^(?:[+0][\d ]+\/ ?)?\(?\+?\(?\d[\d ().-]*\d$/;
const DATE =
  /^(?:[0-3]?\d([./-])[0-3]?\d\1(?:19|20)\d\d|(?:19|20)\d\d([./-])[01]?\d\2[0-3]?\d)$/;
const ENCLOSED_TEXT = /^[<(["'“‘«](.+)[>)\]"'”’»]$/;
const EMAIL_ADDRESS = /^[^\s@:/,;<>]+@([^\s@:/?#]+)$/;

function findArithmetic(text: string): QuickAnswer | null {
  const expression = tokenizeExpression(text).join('');
  if (
    !OPERATOR_AFTER_OPERAND.test(expression) ||
    GROUP_WITH_LEADING_ZERO.test(expression)
  ) {
    return null;
  }
  const result = evaluateExpression(text);
  if (result !== null) {
    return { type: 'arithmetic', expression: text, result };
  }
  // Other errors usually mean that the text is unfinished, or is not an expression.
  const { error } = getEvaluation(text);
  const hasAmbiguousComma =
    error === 'invalidNumber' && /\d,\d{3}/.test(expression);
  return error === 'divisionByZero' || hasAmbiguousComma
    ? { type: 'arithmeticError', error }
    : null;
}

/**
 * Removes the quotes, brackets and final punctuation that are selected with an
 * address. A path keeps its final dot, as in /wiki/Apple_Inc.
 */
function trimPunctuation(text: string): string {
  return text.replace(/^([^/]+)[.,;]$/, '$1').replace(ENCLOSED_TEXT, '$1');
}

function findUrl(query: string): QuickAnswer | null {
  const url = parseWebUrl(trimPunctuation(query));
  return url && { type: 'url', url };
}

function findEmail(query: string): QuickAnswer | null {
  const text = trimPunctuation(normalizeSymbols(query)).replace(
    /^mailto:/i,
    '',
  );
  const domain = EMAIL_ADDRESS.exec(text)?.[1];
  return domain && parseWebUrl(domain)
    ? { type: 'email', address: text }
    : null;
}

function findPhoneNumber(query: string): QuickAnswer | null {
  const text = normalizeSymbols(query).replace(/^tel: ?/i, '');
  const digitCount = text.replace(/\D/g, '').length;
  const hasDecimalPoint = text.split('.').length === 2;
  const isPhoneNumber =
    PHONE_NUMBER.test(text) &&
    digitCount >= MIN_PHONE_DIGIT_COUNT &&
    digitCount <= MAX_PHONE_DIGIT_COUNT &&
    !hasDecimalPoint &&
    !parseWebUrl(text);
  return isPhoneNumber ? { type: 'phone', phoneNumber: text } : null;
}

/** Returns every reading of `query`: `950-1200` is both an expression and a phone number. */
export function findQuickAnswers(query: string): QuickAnswer[] {
  if (DATE.test(normalizeSymbols(query))) {
    return [];
  }
  return [findArithmetic, findUrl, findEmail, findPhoneNumber].flatMap(
    findAnswer => findAnswer(query) ?? [],
  );
}
