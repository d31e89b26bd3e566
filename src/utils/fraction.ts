import Big from 'big.js';

/** Division is deferred until formatting, so that 1/3*3 is exactly 1. */
export interface Fraction {
  numerator: Big;
  denominator: Big;
}

const MAX_EXACT_DIGIT_COUNT = 20;
const ROUNDED_DIGIT_COUNT = 12;
const MIN_DECIMAL_PLACES = 2;

/** A separate constructor, whose division settings affect no other module. */
const Decimal = Big();
Decimal.RM = Big.roundDown;

export function createFraction(decimal: string): Fraction {
  return { numerator: new Decimal(decimal), denominator: new Decimal(1) };
}

export function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator
      .times(right.denominator)
      .plus(right.numerator.times(left.denominator)),
    denominator: left.denominator.times(right.denominator),
  };
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator.times(right.numerator),
    denominator: left.denominator.times(right.denominator),
  };
}

export function negateFraction({ numerator, denominator }: Fraction): Fraction {
  return { numerator: numerator.neg(), denominator };
}

/** Null for zero, which has no reciprocal. */
export function invertFraction({
  numerator,
  denominator,
}: Fraction): Fraction | null {
  return numerator.eq(0)
    ? null
    : { numerator: denominator, denominator: numerator };
}

function countDecimalPlaces(digitCount: number, exponent: number): number {
  return Math.max(MIN_DECIMAL_PLACES, digitCount - 1 - exponent);
}

/**
 * Formats without an exponent. A value that needs more than 20 significant
 * digits is rounded to 12, but keeps its integer part and two decimal places.
 */
export function formatFraction({ numerator, denominator }: Fraction): string {
  Decimal.DP =
    countDecimalPlaces(MAX_EXACT_DIGIT_COUNT, numerator.e - denominator.e) + 1;
  const quotient = numerator.div(denominator);
  const isExact =
    quotient.c.length <= MAX_EXACT_DIGIT_COUNT &&
    quotient.times(denominator).eq(numerator);
  const result = isExact
    ? quotient
    : quotient.round(
        countDecimalPlaces(ROUNDED_DIGIT_COUNT, quotient.e),
        Big.roundHalfUp,
      );
  return result.toFixed();
}
