import { findQuickAnswers } from './findQuickAnswers';

test.each([
  ['18%*240', ['arithmetic']],
  ['1,5 × 4', ['arithmetic']],
  ['1.05+2', ['arithmetic']],
  ['１２＋３', ['arithmetic']],
  ['٥+٣', ['arithmetic']],
  ['1 000 + 5', ['arithmetic']],
  ['\u202A+1 415 555‑0177\u202C', ['phone']],
  ['950-1200', ['arithmetic', 'phone']],
  ['555-0177', ['phone']],
  ['+44 7700 900412', ['phone']],
  ['(202) 555-0143', ['phone']],
  ['06.39.98.01.42', ['phone']],
  ['030/5550143', ['phone']],
  ['090ー5550ー1430', ['phone']],
  ['tel:+12025550143', ['phone']],
  ['1000/2500', ['arithmetic']],
  ['2027-01-10', []],
  ['1/2/2027', []],
  ['jo＠example.com', ['email']],
  ['example.com/a', ['url']],
  ['192.0.2.100', ['url']],
  ['Jo.Campbell+news@example.com', ['email']],
  ['42', []],
  ['-5', []],
  ['5²+1', []],
  ['3.14159265', []],
  ['1/0', ['arithmeticError']],
  ['1,250*4', ['arithmeticError']],
  ['12+', []],
  ['jo@home', []],
  ['cats', []],
])('reads %j as %j', (query, expectedTypes) => {
  expect(findQuickAnswers(query).map(answer => answer.type)).toEqual(
    expectedTypes,
  );
});

test.each([
  ['(example.com),', { url: { href: 'https://example.com' } }],
  ['example.com/Acme_Inc.', { url: { href: 'https://example.com/Acme_Inc.' } }],
  ['<mailto:jo@example.com>.', { address: 'jo@example.com' }],
])('takes the address out of %j', (query, expectedAnswer) => {
  expect(findQuickAnswers(query)).toMatchObject([expectedAnswer]);
});
