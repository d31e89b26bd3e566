import { createSearchIndex } from '../searchIndex';
import { isSamePhoneNumber } from './phoneNumbers';

const countMatches = (query, phoneNumber) =>
  createSearchIndex([
    { id: '1', label: 'Milo', phoneNumbers: [phoneNumber] },
  ]).findMatches(query, 5).length;

// The cases are model-written.
const SAME_NUMBERS = [
  ['+44 7700 900412', '07700 900412'],
  ['+44 7700 900412', '0044 7700 900412'],
  ['0044 7700 900412', '07700-900-412'],
  ['+44 (0)20 7946 0412', '020 7946 0412'],
  ['447700900412', '07700 900412'],
  ['+353 85 555 0143', '085 555 0143'],
  ['+39 06 5550 1430', '06 5550 1430'],
  ['+1 202 555 0143', '(202) 555-0143'],
  ['1-202-555-0143', '202.555.0143'],
  ['+7 916 555-01-43', '8 (916) 555-01-43'],
  ['+20 100 555 0143', '٠١٠٠٥٥٥٠١٤٣'],
  ['＋８１ ９０ ５５５０ １４３０', '090-5550-1430'],
];

describe('search by number', () => {
  test.each(SAME_NUMBERS)('"%s" and "%s" find each other', (a, b) => {
    expect([countMatches(a, b), countMatches(b, a)]).toEqual([1, 1]);
  });

  test.each([
    ['077', '+44 7700 900412'],
    ['0044', '+44 7700 900412'],
    ['+44 77', '07700 900412'],
    ['0412', '+44 7700 900412'],
    ['*100*1#', '*100*1#'],
    ['0041', '+44 7700 900412'],
  ])('the part "%s" finds "%s"', (query, phoneNumber) => {
    expect(countMatches(query, phoneNumber)).toBe(1);
  });

  test.each([
    ['another country', '+33 7700 900412', '+44 7700 900412'],
    ['a country code mid-number', '+900', '07700 900412'],
    ['a leading 0 mid-number', '0790', '+44 7790 123456'],
    ['two digits', '77', '07700 900412'],
    ['arithmetic', '900+4', '07700 900412'],
    ['letters', 'a770', '07700 900412'],
  ])('%s: "%s" does not find "%s"', (_, query, phoneNumber) => {
    expect(countMatches(query, phoneNumber)).toBe(0);
  });
});

describe('isSamePhoneNumber', () => {
  test.each([...SAME_NUMBERS, ['112', '1 1 2']])('"%s" is "%s"', (a, b) => {
    expect(isSamePhoneNumber(a, b)).toBe(true);
  });

  test.each([
    ['+44 7700 900412', '+33 7700 900412'],
    ['+44 7700 900412', '07700 900413'],
    ['(202) 555-0143', '555-0143'],
    ['202 555 0143', '202 555 0143,12'],
    ['0123', '123'],
    ['*123#', '123'],
    ['1-800-FLOWERS', '1-800-CONTACT'],
  ])('"%s" is not "%s"', (a, b) => {
    expect(isSamePhoneNumber(a, b)).toBe(false);
  });
});
