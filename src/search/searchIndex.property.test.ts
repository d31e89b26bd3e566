import fc from 'fast-check';
import { findHighlightRanges } from './matching/findHighlightRanges';
import { foldText } from './matching/foldText';
import {
  matchInitials,
  matchPrefix,
  matchSubstring,
  matchWords,
} from './matching/matchRules';
import { parseQuery } from './matching/parseQuery';
import { allowsTypo, matchWithTypo } from './matching/typos';
import { createSearchIndex } from './searchIndex';

fc.configureGlobal({ seed: 20270110, numRuns: 300 });

const createText = (units, maxLength) =>
  fc.string({ unit: fc.constantFrom(...units), maxLength });

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.string(),
  createText(
    [...'aAßİ서성ｶﾞか\u3099\u0301\ufe0f天’+ \n', '\ud83d', '\ude00'],
    8,
  ),
);
// Few distinct letters, so that every tier gets matches.
const denseText = createText([...'aaabbbccAé서0  -'], 12);
const denseItems = fc
  .array(
    fc.record({
      label: denseText,
      keywords: fc.array(denseText, { maxLength: 2 }),
      phoneNumbers: fc.array(createText([...'0014+ '], 12), { maxLength: 1 }),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map(items => items.map((item, index) => ({ ...item, id: String(index) })));
const denseQuery = fc.oneof(denseText, createText([...'0014+ '], 8));
const someIds = fc.uniqueArray(fc.nat(30).map(String));

const createItems = labels =>
  labels.map((label, index) => ({ id: String(index), label }));

const listPrefixes = text =>
  Array.from(text, (_, index) => text.slice(0, index + 1));

test('any string is safe as a label, keyword, number or query', () => {
  fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      const item = {
        id: '1',
        label: text,
        keywords: [text],
        phoneNumbers: [text],
      };
      const matches = createSearchIndex([item]).findMatches(query, 5);
      expect(matches.length).toBeLessThanOrEqual(1);
    }),
  );
});

test('a label that is not blank finds itself', () => {
  fc.assert(
    fc.property(anyText, fc.array(anyText), (label, otherLabels) => {
      fc.pre(/[^\s\ufe0e\ufe0f]/.test(label));
      const items = createItems([label, ...otherLabels]);
      expect(
        createSearchIndex(items).findMatches(label, Infinity),
      ).toContainEqual({ item: items[0] });
    }),
    { numRuns: 2000 },
  );
});

test('typing letter by letter, after any queries, equals pasting', () => {
  fc.assert(
    fc.property(
      denseItems,
      fc.array(fc.tuple(denseQuery, fc.nat(8)), { maxLength: 4 }),
      (items, searches) => {
        const index = createSearchIndex(items);
        for (const [text, limit] of searches) {
          for (const query of listPrefixes(text)) {
            expect(index.findMatches(query, limit)).toEqual(
              createSearchIndex(items).findMatches(query, limit),
            );
          }
        }
      },
    ),
  );
});

test('a smaller limit gives a prefix of a larger one', () => {
  fc.assert(
    fc.property(
      denseItems,
      denseQuery,
      fc.nat(8),
      someIds,
      (items, query, limit, preferredIds) => {
        const { findMatches } = createSearchIndex(items);
        expect(findMatches(query, limit, preferredIds)).toEqual(
          findMatches(query, Infinity, preferredIds).slice(0, limit),
        );
      },
    ),
  );
});

test('the order of the items has no effect', () => {
  fc.assert(
    fc.property(denseItems, denseQuery, (items, query) => {
      expect(createSearchIndex(items).findMatches(query, 8)).toEqual(
        createSearchIndex([...items].reverse()).findMatches(query, 8),
      );
    }),
  );
});

test('the index finds what applying the rules to every label finds', () => {
  const text = createText([...'aabbccdD  -'], 10);
  const exactRules = [matchPrefix, matchWords, matchSubstring, matchInitials];
  fc.assert(
    fc.property(fc.array(text), text, (labels, queryText) => {
      const query = parseQuery(queryText);
      fc.pre(query.letters !== '');
      const filterLabels = rules =>
        labels.filter(label =>
          rules.some(rule => rule(foldText(label), query)),
        );
      const exactLabels = filterLabels(exactRules);
      const expectedLabels =
        exactLabels.length === 0 && allowsTypo(query.letters)
          ? filterLabels([matchWithTypo])
          : exactLabels;
      const labelsFound = createSearchIndex(createItems(labels))
        .findMatches(queryText, Infinity)
        .map(match => match.item.label);
      expect(labelsFound.sort()).toEqual(expectedLabels.sort());
    }),
    { numRuns: 3000 },
  );
});

test('a matched label has sorted, disjoint highlights inside it', () => {
  const labelAndQuery = fc.oneof(
    fc.tuple(denseText, denseText),
    fc
      .tuple(anyText, fc.nat(3), fc.nat(10))
      .map(([text, start, end]) => [text, text.slice(start, end)]),
  );
  fc.assert(
    fc.property(labelAndQuery, ([label, query]) => {
      const index = createSearchIndex(createItems([label]));
      fc.pre(index.findMatches(query, 1).length > 0);
      const offsets = findHighlightRanges(label, query).flatMap(range => [
        range.start,
        range.end,
      ]);
      expect(offsets.length).toBeGreaterThan(0);
      expect(offsets).toEqual([...new Set(offsets)].sort((a, b) => a - b));
      expect(offsets.at(-1)).toBeLessThanOrEqual(label.length);
    }),
    { numRuns: 2000 },
  );
});
