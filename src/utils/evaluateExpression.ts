import {
  addFractions,
  createFraction,
  formatFraction,
  invertFraction,
  multiplyFractions,
  negateFraction,
  type Fraction,
} from './fraction';
import {
  findDecimalSeparators,
  parseNumberLiteral,
  type DecimalSeparator,
} from './parseNumberLiteral';
import { tokenizeExpression } from './tokenizeExpression';

/** Exact arithmetic takes time quadratic in the length. */
const MAX_EXPRESSION_LENGTH = 1000;
const MAX_NESTING_DEPTH = 100;
const ONE = createFraction('1');
const ONE_PERCENT = createFraction('0.01');

export type ExpressionError =
  'divisionByZero' | 'invalidNumber' | 'invalidSyntax' | 'tooLong';

export type Evaluation =
  { result: string; error: null } | { result: null; error: ExpressionError };

interface Operand {
  value: Fraction;
  /** True for a bare percentage, which `+` and `-` apply to the left operand. */
  isPercentage: boolean;
}

interface Parser {
  readonly tokens: string[];
  readonly decimalSeparators: Set<DecimalSeparator>;
  index: number;
}

class EvaluationError extends Error {
  readonly code: ExpressionError;

  constructor(code: ExpressionError) {
    super(`Cannot evaluate the expression: ${code}`);
    this.code = code;
  }
}

function throwError(code: ExpressionError): never {
  throw new EvaluationError(code);
}

function acceptToken(parser: Parser, token: string): boolean {
  const isNext = parser.tokens[parser.index] === token;
  if (isNext) {
    parser.index += 1;
  }
  return isNext;
}

function parsePrimary(parser: Parser, depth: number): Fraction {
  if (acceptToken(parser, '(')) {
    if (depth === MAX_NESTING_DEPTH) {
      throwError('tooLong');
    }
    const value = parseSum(parser, depth + 1);
    return acceptToken(parser, ')') ? value : throwError('invalidSyntax');
  }
  const token = parser.tokens[parser.index++] ?? '';
  return createFraction(
    parseNumberLiteral(token, parser.decimalSeparators) ??
      throwError(/\d/.test(token) ? 'invalidNumber' : 'invalidSyntax'),
  );
}

function parseFactor(parser: Parser, depth: number): Operand {
  let isNegative = false;
  while (acceptToken(parser, '-')) {
    isNegative = !isNegative;
  }
  const primary = parsePrimary(parser, depth);
  const value = isNegative ? negateFraction(primary) : primary;
  return acceptToken(parser, '%')
    ? { value: multiplyFractions(value, ONE_PERCENT), isPercentage: true }
    : { value, isPercentage: false };
}

function parseProduct(parser: Parser, depth: number): Operand {
  let product = parseFactor(parser, depth);
  // An opening bracket after a factor is an implicit multiplication.
  while (['*', '/', '('].includes(parser.tokens[parser.index])) {
    const isDivision = !acceptToken(parser, '*') && acceptToken(parser, '/');
    const { value } = parseFactor(parser, depth);
    const multiplier = isDivision
      ? (invertFraction(value) ?? throwError('divisionByZero'))
      : value;
    product = {
      value: multiplyFractions(product.value, multiplier),
      isPercentage: false,
    };
  }
  return product;
}

function parseSum(parser: Parser, depth: number): Fraction {
  let sum = parseProduct(parser, depth);
  while (['+', '-'].includes(parser.tokens[parser.index])) {
    const isSubtraction = parser.tokens[parser.index++] === '-';
    const term = parseProduct(parser, depth);
    const addend = isSubtraction ? negateFraction(term.value) : term.value;
    sum = {
      value:
        term.isPercentage && !sum.isPercentage
          ? multiplyFractions(sum.value, addFractions(ONE, addend))
          : addFractions(sum.value, addend),
      isPercentage: sum.isPercentage && term.isPercentage,
    };
  }
  return sum.value;
}

/** Like `evaluateExpression`, but names the cause of an error. */
export function getEvaluation(text: string): Evaluation {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    return { result: null, error: 'tooLong' };
  }
  const tokens = tokenizeExpression(text);
  const parser: Parser = {
    tokens,
    decimalSeparators: findDecimalSeparators(tokens),
    index: 0,
  };
  try {
    const value = parseSum(parser, 0);
    return parser.index === tokens.length
      ? { result: formatFraction(value), error: null }
      : { result: null, error: 'invalidSyntax' };
  } catch (error) {
    if (error instanceof EvaluationError) {
      return { result: null, error: error.code };
    }
    throw error;
  }
}

/** Returns the value of `text` with a decimal point, or null for an error. */
export function evaluateExpression(text: string): string | null {
  return getEvaluation(text).result;
}
