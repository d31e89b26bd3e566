import { DEFAULT_SETTINGS } from '../store/settingsSlice';
import { routeQuery } from './routeQuery';

test.each([
  ['!g cats', 'cats', 'google'],
  ['  !DDG   black  cats ', 'black cats', 'duckduckgo'],
  ['！ｇ　猫', '猫', 'google'],
  ['\u200F!g cats', 'cats', 'google'],
  ['!g ', '', 'google'],
  ['!g', '!g', null],
  ['!nope cats', '!nope cats', null],
  ['cats !g ', 'cats !g', null],
  ['two\nlines', 'two lines', null],
])('parses %j', (text, query, prefixEngineId) => {
  expect(routeQuery(text, DEFAULT_SETTINGS.enginePrefixes)).toEqual({
    query,
    prefixEngineId,
  });
});
