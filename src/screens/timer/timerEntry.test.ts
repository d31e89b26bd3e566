import {
  appendDigits,
  EMPTY_ENTRY,
  formatEntry,
  parseEntry,
} from './timerEntry';

test.each([
  ['5', 5],
  ['130', 90],
  ['90', 90],
  ['000012', 12],
  ['123456', 754],
  ['9999', 6039],
])('the digits %s mean %i seconds', (digits, expected) => {
  expect(parseEntry(appendDigits(EMPTY_ENTRY, digits))).toBe(expected * 1000);
});

test.each([
  [0, '0000'],
  [90, '0130'],
  [6039, '9999'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatEntry(seconds * 1000)).toBe(expected);
});
