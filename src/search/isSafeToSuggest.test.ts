import { isSafeToSuggest } from './isSafeToSuggest';

test.each([
  'we',
  '天气',
  'iphone 17 price',
  'node.js streams',
  'xx',
  '@perch',
  '!nope cats',
])('allows %j', query => {
  expect(isSafeToSuggest(query)).toBe(true);
});

test.each([
  ['one character', 'w'],
  ['one emoji', '🌊'],
  ['an unfinished prefix', '!dd'],
  ['a phone number', '+44 7700 900412'],
  ['an unfinished phone number', '(202) 55'],
  ['a phone number in full-width digits', '０９０１２'],
  ['a phone number in a sentence', 'who is 555-0177'],
  ['a phone number with wide separators', 'call 06 - 39 - 98 - 01'],
  ['a phone number from a kana keyboard', '090ー555'],
  ['a domain before punctuation', 'is example.com, or not'],
  ['arithmetic with other symbols', '$5^2'],
  ['an email address', 'jo@example.com'],
  ['an unfinished email address', 'jo@exa'],
  ['a URL', 'https://example.com/reset?token=1'],
  ['an unfinished URL', 'www.exa'],
  ['a private URL', 'wiki.corp/salaries'],
  ['a bare domain', 'open example.com'],
  ['arithmetic', '18% * 240'],
  ['a percentage in words', '18% of 240'],
  ['unfinished arithmetic', '12 x'],
])('withholds %s', (_description, query) => {
  expect(isSafeToSuggest(query)).toBe(false);
});
