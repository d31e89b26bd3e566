import { DEFAULT_SETTINGS } from '../../store/settingsSlice';
import { parsePrefix } from './parsePrefix';

const parseText = text =>
  parsePrefix(text, 'duckduckgo', DEFAULT_SETTINGS.enginePrefixes);

test.each([
  ['!DDG ', 'ddg'],
  [' ! Duck2', 'duck2'],
  ['！ＤＤＧ', 'ddg'],
  ['abcd1234', 'abcd1234'],
])('normalises "%s" to "%s"', (text, prefix) => {
  expect(parseText(text)).toEqual({ prefix });
});

test.each([
  ['', 'empty'],
  ['! ', 'empty'],
  ['d g', 'invalidCharacter'],
  ['dé', 'invalidCharacter'],
  ['d!', 'invalidCharacter'],
  ['abcd12345', 'tooLong'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseText(text).error).toBe(error);
});

test('returns the engine that already has the prefix', () => {
  expect(parseText('!G')).toMatchObject({
    error: 'duplicate',
    conflictingEngineId: 'google',
  });
});
