import fc from 'fast-check';
import { evaluateExpression, getEvaluation } from './evaluateExpression';
import { formatExpression } from './formatExpression';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

test.each([
  ['0.1+0.2', '0.3'],
  ['2+3*4', '14'],
  ['(2+3)*4', '20'],
  ['10-4-3', '3'],
  ['100/10/5', '2'],
  ['-2*-3', '6'],
  ['2--3', '5'],
  ['-(2+3)', '-5'],
  ['6×7÷2−1', '20'],
  ['200+10%', '220'],
  ['200-10%', '180'],
  ['200+10%+10%', '242'],
  ['200+10%*2', '200.2'],
  ['10%+10%', '0.2'],
  ['18%*240', '43.2'],
  ['18% of 240', '43.2'],
  ['50/25%', '200'],
  ['1/3*3', '1'],
  ['1/3+1/3+1/3-1', '0'],
  ['2/3', '0.666666666667'],
  ['1/3000000', '0.000000333333333333'],
  ['1/1024', '0.0009765625'],
  ['1000000000000000/3', '333333333333333.33'],
  ['99999999999*99999999999', '9999999999800000000001'],
  ['1234567890.12+0.001', '1234567890.121'],
  ['-0', '0'],
  ['0*-5', '0'],
  ['  12  x 3 = ', '36'],
  ['2X3', '6'],
  ['10x10', '100'],
  ['1.0x5', '5'],
  ['（１２＋３）＊２．５＝', '37.5'],
  ['١٢+۳+४', '19'],
  ['2(3+4)', '14'],
  ['(1+2)(3+4)', '21'],
  ['.5+5.', '5.5'],
  ['1,5*2', '3'],
  ['1,5+2.5', '4'],
  ['0,125*8', '1'],
  ['3.142*2', '6.284'],
  ['1,000,000/4', '250000'],
  ['1,234.5+1', '1235.5'],
  ['1.234,5+1', '1235.5'],
  ['1.000.000/4', '250000'],
  ['1 000\u202F000,5+1', '1000001.5'],
  ['1’000+1', '1001'],
  ['1,00,000/4', '25000'],
  ['1,200+350.50', '1550.5'],
  ['2,500,000/1,000', '2500'],
  ['1,250+2,5', '3.75'],
  ['\u200E2+\u200B3\u202C', '5'],
  ['٥٠٪×٨', '4'],
  ['5\u20113⋅4', '-7'],
])('evaluates %j to %s', (text, expected) => {
  expect(evaluateExpression(text)).toBe(expected);
});

test.each([
  ['(2+3)*4/0', 'divisionByZero'],
  ['0/0', 'divisionByZero'],
  ['1/(1/0)', 'divisionByZero'],
  ['1/(1/3*3-1)', 'divisionByZero'],
  ['1,000+1', 'invalidNumber'],
  ['1,000+2,000', 'invalidNumber'],
  ['1,000*3.142', 'invalidNumber'],
  ['1,000+2,5+2.5', 'invalidNumber'],
  ['1.000+2,5', 'invalidNumber'],
  ['1.2.3+1', 'invalidNumber'],
  ['1,23,4+1', 'invalidNumber'],
  ['2 3+1', 'invalidNumber'],
  ['1 1/2', 'invalidNumber'],
  ['192.168.100.200/24', 'invalidNumber'],
  ['', 'invalidSyntax'],
  ['2+', 'invalidSyntax'],
  ['(2+3', 'invalidSyntax'],
  ['2+3)', 'invalidSyntax'],
  ['2**3', 'invalidSyntax'],
  ['2²+1', 'invalidSyntax'],
  ['1½*2', 'invalidSyntax'],
  ['10%3', 'invalidSyntax'],
  ['0x10+1', 'invalidSyntax'],
  ['1e3+1', 'invalidSyntax'],
  ['1+1=2', 'invalidSyntax'],
  ['(555) 123-4567', 'invalidSyntax'],
  ['process.exit(1)', 'invalidSyntax'],
])('rejects %j with %s', (text, error) => {
  expect(getEvaluation(text)).toEqual({ result: null, error });
});

test('accepts 100 levels of nesting and refuses 101', () => {
  const nestBrackets = depth => `${'('.repeat(depth)}1${')'.repeat(depth)}`;
  expect(evaluateExpression(nestBrackets(100))).toBe('1');
  expect(evaluateExpression(nestBrackets(101))).toBeNull();
});

test('refuses oversized input', () => {
  expect(getEvaluation(`${'9*'.repeat(1e6)}9`).error).toBe('tooLong');
});

describe('properties', () => {
  const { expression } = fc.letrec(tie => ({
    expression: fc.oneof(
      { maxDepth: 3 },
      fc.integer({ min: -99, max: 99 }).map(value => [`${value}`, value]),
      fc
        .tuple(tie('expression'), fc.constantFrom(...'+-*'), tie('expression'))
        .map(([[leftText, left], operator, [rightText, right]]) => [
          `(${leftText}${operator}${rightText})`,
          { '+': left + right, '-': left - right, '*': left * right }[operator],
        ]),
    ),
  }));
  const symbolString = fc.string({
    unit: fc.constantFrom(...'0011223359..,+-*/x%() ='),
    maxLength: 8,
  });

  test('agrees with integer arithmetic', () => {
    fc.assert(
      fc.property(expression, ([text, expected]) => {
        expect(evaluateExpression(text)).toBe(String(expected));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('multiplication undoes division exactly', () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 1 }), (dividend, divisor) => {
        expect(evaluateExpression(`${dividend}/${divisor}*${divisor}`)).toBe(
          String(dividend),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any string gives null or a canonical decimal', () => {
    fc.assert(
      fc.property(
        fc.oneof(symbolString, fc.string({ unit: 'binary' })),
        text => {
          expect(String(evaluateExpression(text))).toMatch(
            /^(null|(?!-0$)-?(0|[1-9]\d*)(\.\d*[1-9])?)$/,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('formatting keeps the value', () => {
    fc.assert(
      fc.property(expression, ([text, expected]) => {
        expect(evaluateExpression(formatExpression(text))).toBe(
          String(expected),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
