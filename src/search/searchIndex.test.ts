import matchingCases from '../../test/fixtures/matchingCases.json';
import { createSearchIndex, createSearchIndexInBatches } from './searchIndex';

const createItems = labels => labels.map(label => ({ id: label, label }));
const getLabels = matches => matches.map(match => match.item.label);
const findLabels = (labels, query, preferredIds = []) =>
  getLabels(
    createSearchIndex(createItems(labels)).findMatches(query, 10, preferredIds),
  );

describe('matching cases', () => {
  test.each(matchingCases)(
    '$kind: "$query" ranks $expectedFirst first',
    ({ query, candidates, expectedFirst }) => {
      const index = createSearchIndex(
        candidates.map(({ label, phone }) => ({
          id: label,
          label,
          phoneNumbers: phone ? [phone] : [],
        })),
      );
      expect(getLabels(index.findMatches(query, 5))[0] ?? null).toBe(
        expectedFirst,
      );
    },
  );
});

// The cases below are model-written.
describe('folding', () => {
  test.each([
    ['decomposed query', 'Rene\u0301e', 'Renée'],
    ['decomposed label', 'renée', 'Rene\u0301e'],
    ['capital sharp s', 'GROẞ', 'Grossmann'],
    ['dotted capital I', 'İST', 'Istanbul'],
    ['ligatures', 'oeuvre fin', 'Œuvre ﬁnale'],
    ['schwa', 'eli', 'Əli'],
    ['styled letters', 'anna', '𝓐𝓷𝓷𝓪'],
    ['final sigma', 'νικοσ', 'Νίκος'],
    ['tatweel', 'محمد', 'محـــمد'],
    ['Persian yeh', 'علی', 'علي'],
    ['Arabic-Indic digits', '٢٠٤٨', '2048'],
    ['zero-width non-joiner', 'میخواهم', 'می\u200cخواهم'],
    ['direction marks', 'sam', '\u200eSam\u200f'],
    ['decomposed voicing mark', 'カ\u3099ス', 'ガス'],
    ['half-width semi-voiced kana', 'ぱす', 'ﾊﾟｽﾓ'],
    ['decomposed Hangul', '서윤', '박서윤'.normalize('NFD')],
    ['a missing space', '山田太', '山田 太郎'],
    ['missing spaces', 'newyorkt', 'The New York Times'],
    ['an extra space', 'face book', 'Facebook'],
    ['an ampersand', 'at&t', 'AT & T'],
    ['a substring across punctuation', 'ifi', 'Wi-Fi'],
    ['a substring across a space', 'ket led', 'Pocket Ledger'],
    ['initials after a possessive', 'tm', 'Theo’s Mum'],
    ['romanised kana', 'kamera', 'カメラ'],
    ['romanised Greek', 'nikos', 'Νίκος'],
    ['pinyin initials', 'tq', '天气'],
  ])('%s: "%s" finds "%s"', (_, query, label) => {
    expect(findLabels([label], query)).toEqual([label]);
  });

  test.each(['ㅂ', '바', '박', '박ㅅ', '박서', '박성', '박서유', '박서윤'])(
    'Hangul typed as far as "%s" finds 박서윤',
    query => expect(findLabels(['박서윤'], query)).toEqual(['박서윤']),
  );

  test.each([
    ['고', '과일'],
    ['닭', '달걀'],
  ])('the unfinished syllable %s finds %s', (query, label) => {
    expect(findLabels([label], query)).toEqual([label]);
  });

  test.each([
    ['a voicing mark', 'か', 'ガス'],
    ['a Devanagari vowel sign', 'मन', 'मीना'],
    ['a Thai tone mark', 'ขาว', 'ข่าว'],
    ['a space inside a substring', 'cam', 'Music Amp'],
    ['one word for two terms', 'ann ann', 'Anna Lee'],
    ['initials split by a space', 'j kw', 'Jonas Karl Weber'],
    ['skipped initials', 'jw', 'Jonas Karl Weber'],
    ['an emoji name', 'heart', '❤️Мама'],
    ['a blank query', '  ', 'Play Store'],
  ])('%s: "%s" does not find "%s"', (_, query, label) => {
    expect(findLabels([label], query)).toEqual([]);
  });
});

describe('symbols', () => {
  const labels = ['C#', 'Calendar', 'Learn C++', '❤️Mum', '🍕', '???'];

  test.each([
    ['C++', 'Learn C++'],
    ['c#', 'C#'],
    ['❤', '❤️Mum'],
    ['🍕', '🍕'],
    ['??', '???'],
  ])('"%s" ranks "%s" first', (query, label) => {
    expect(findLabels(labels, query)[0]).toBe(label);
  });

  test.each(['.*', '[', '\\', '🌻'])('"%s" finds nothing', query => {
    expect(findLabels(labels, query)).toEqual([]);
  });
});

describe('typos', () => {
  test.each([
    ['wrong first letter', 'xalendar', 'Calendar'],
    ['missing first letter', 'alendar x', 'Calendar X'],
    ['extra first letter', 'xcalendar', 'Calendar'],
    ['swapped first letters', 'aclendar', 'Calendar'],
    ['swapped middle letters', 'mial', 'Mail'],
    ['missing letter', 'calndar', 'Calendar'],
    ['extra last letter', 'clockk', 'Clock'],
    ['in the first four letters typed', 'clae', 'Calendar'],
    ['last of four letters', 'mapz', 'Maps'],
    ['missing from four letters', 'clok', 'Clock'],
    ['in a camel-case name', 'ebya', 'eBay'],
    ['in a prefix', 'calne', 'Calendar'],
    ['in a later word', 'edtior', 'Photo Editor'],
    ['in the second term', 'photo edtior', 'Photo Editor'],
    ['in a short term', 'jon smith', 'John Smith'],
    ['with reordered terms', 'smiht john', 'John Smith'],
    ['in Cyrillic', 'пагода', 'Погода'],
    ['in a transliteration', 'pagoda', 'Погода'],
  ])('%s: "%s" finds "%s"', (_, query, label) => {
    expect(findLabels([label, 'Other'], query)).toEqual([label]);
  });

  test.each([
    ['two typos', 'calnedra', 'Calendar'],
    ['a typo in each term', 'phtoo edtior', 'Photo Editor'],
    ['three letters', 'mal', 'Mail'],
    ['two Hangul syllables', '서연', '서윤'],
    [
      'eleven reordered terms',
      'a b c d e f g h i j mial',
      'Mail a b c d e f g h i j',
    ],
    ['digits', '2049', '2048'],
    ['a typo and a missing space', 'bexo', 'Ben Ortiz'],
    ['a typo and an extra space', 'what is', 'WhatsApp'],
  ])('%s: "%s" does not find "%s"', (_, query, label) => {
    expect(findLabels([label], query)).toEqual([]);
  });

  test('are not tolerated while anything else matches', () => {
    expect(findLabels(['Main', 'Email'], 'mail')).toEqual(['Email']);
  });
});

describe('ranking', () => {
  test('orders the tiers, labels before keywords', () => {
    const index = createSearchIndex([
      { id: '1', label: 'A', keywords: ['smart'] },
      { id: '2', label: 'B', keywords: ['smart', 'artwork'] },
      ...createItems(['Air Route Tracker', 'Chart', 'Pixel Art', 'Artisan']),
    ]);
    expect(getLabels(index.findMatches('art', 10))).toEqual([
      'Artisan',
      'Pixel Art',
      'Chart',
      'Air Route Tracker',
      'B',
      'A',
    ]);
  });

  test.each([
    ['jo s', ['John Smith', 'Joseph']],
    ['toma', ['Tomasz', 'Tom Adams']],
    ['wi fi', ['Wi-Fi', 'Wide Field']],
    ['ann', ['Ann', 'Ann Lee', 'Anna']],
    ['play', ['VLCPlayer', 'Display']],
    ['pass', ['1Password', '1 Bypass']],
    ['eau', ['Prix de l’eau', 'Bureau']],
    ['e', ['Earth', 'élan', 'Email']],
  ])('"%s" gives %j', (query, labels) => {
    expect(findLabels([...labels].reverse(), query)).toEqual(labels);
  });

  test('puts preferred ids first within their tier only', () => {
    const labels = ['Cab', 'Cam', 'Car', 'My Cat'];
    expect(findLabels(labels, 'ca', ['My Cat', 'Car', 'Cam'])).toEqual([
      'Car',
      'Cam',
      'Cab',
      'My Cat',
    ]);
  });

  test('finds a preferred id that sorts beyond the limit', () => {
    const index = createSearchIndex(createItems(['Cab', 'Cam', 'Car']));
    expect(getLabels(index.findMatches('ca', 1, ['Car']))).toEqual(['Car']);
  });
});

describe('match details', () => {
  const item = {
    id: '1',
    label: 'Network',
    keywords: ['net', 'hotspot'],
    phoneNumbers: ['555 0100', '555 0177'],
  };

  test.each([
    ['net', {}],
    ['hot', { matchedKeyword: 'hotspot' }],
    ['hotsopt', { matchedKeyword: 'hotspot' }],
    ['0177', { matchedPhoneNumber: '555 0177' }],
    ['555', { matchedPhoneNumber: '555 0100' }],
  ])('"%s" gives the item once, with %j', (query, details) => {
    expect(createSearchIndex([item]).findMatches(query, 5)).toEqual([
      { item, ...details },
    ]);
  });
});

test('building in batches yields to input and gives the same index', async () => {
  const items = createItems(Array.from({ length: 1200 }, (_, i) => `App ${i}`));
  const yieldToInput = jest.fn(async () => {});
  const index = await createSearchIndexInBatches(items, yieldToInput);
  expect(yieldToInput).toHaveBeenCalledTimes(2);
  expect(index.findMatches('app 11', 200)).toEqual(
    createSearchIndex(items).findMatches('app 11', 200),
  );
});
