import { findHighlightRanges } from './findHighlightRanges';

function bracketMatches(text, query) {
  return findHighlightRanges(text, query).reduceRight(
    (result, { start, end }) =>
      `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );
}

// The cases are model-written.
test.each([
  ['cam', '[Cam]era'],
  ['art', 'Smart [Art]'],
  ['strassen', '[Straßen]karte'],
  ['stras', '[Straß]e'],
  ['izm', '[İzm]ir'],
  ['rene', '[Rene\u0301]e'],
  ['wifi', '[Wi-Fi] Survey'],
  ['mum', '🌻 [Mum]'],
  ['an', '[𝓐𝓷]𝓷𝓪'],
  ['ガ', '[ｶﾞ]ｲﾄﾞ'],
  ['मीन', '[मीना] जैन'],
  ['성', '박[서윤]'],
  ['edit pho', '[Pho]to [Edit]or'],
  ['npr', '[N]ight [P]hoto [R]eel'],
  ['calnedar', 'My [Calendar]'],
  ['pogo', '[Пого]да'],
  ['tian', '[天]气'],
  ['c++', 'Calc [C++]'],
  ['❤', 'Mum [❤️]'],
  ['5550177', '+1 415 [555-0177]'],
  ['07700 9', '+[44 7700 9]00412'],
  ['port.p', 're[port.p]df'],
  ['', 'Camera'],
  ['xyz', 'Camera'],
])('"%s" highlights %s', (query, expected) => {
  expect(bracketMatches(expected.replace(/[[\]]/g, ''), query)).toBe(expected);
});
