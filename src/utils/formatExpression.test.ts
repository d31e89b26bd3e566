import { formatExpression } from './formatExpression';

test.each([
  ['18% * 240', '18% × 240'],
  ['18% of 240', '18% × 240'],
  ['( 2+3 )x4/5 =', '(2 + 3) × 4 ÷ 5'],
  ['-2--3', '−2 − −3'],
  ['2(-3+4)', '2(−3 + 4)'],
  ['１，５＋1 000', '1,5 + 1 000'],
  ['2+', '2 +'],
  ['', ''],
])('formats %j as %j', (text, expected) => {
  expect(formatExpression(text)).toBe(expected);
});
