import {
  evaluateExpression,
  getEvaluation,
  type ExpressionError,
} from '../utils/evaluateExpression';
import { parseWebUrl, type WebUrl } from '../utils/parseWebUrl';
import {
  convertToAscii,
  tokenizeExpression,
} from '../utils/tokenizeExpression';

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
const PHONE_NUMBER = /^\(?\+?\(?\d[\d ().-]*\d$/;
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
  // Other errors usually mean that the text is unfinished, or is not a sum.
  const { error } = getEvaluation(text);
  const hasAmbiguousComma =
    error === 'invalidNumber' && /\d,\d{3}/.test(expression);
  return error === 'divisionByZero' || hasAmbiguousComma
    ? { type: 'arithmeticError', error }
    : null;
}

function findUrl(text: string): QuickAnswer | null {
  const url = parseWebUrl(text);
  return url && { type: 'url', url };
}

function findEmail(text: string): QuickAnswer | null {
  const domain = EMAIL_ADDRESS.exec(text)?.[1];
  return domain && parseWebUrl(domain)
    ? { type: 'email', address: text }
    : null;
}

function findPhoneNumber(query: string): QuickAnswer | null {
  const text = convertToAscii(query);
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

/** Returns every reading of `query`: `950-1200` is both a sum and a number. */
export function findQuickAnswers(query: string): QuickAnswer[] {
  return [findArithmetic, findUrl, findEmail, findPhoneNumber].flatMap(
    findAnswer => findAnswer(query) ?? [],
  );
}
