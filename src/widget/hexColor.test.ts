import { isHexColor, normalizeHexColor, parseHexColor } from './hexColor';

test.each([
  ['3ddc84', '#3DDC84'],
  ['  #3d dc 84 ', '#3DDC84'],
  ['803ddc84', '#803DDC84'],
])('normalises "%s" to %s', (text, expectedHex) => {
  expect(normalizeHexColor(text)).toBe(expectedHex);
});

test.each([
  '',
  '#',
  '#FFF',
  '#3DDC8',
  '#3DDC845',
  '##3DDC84',
  'green',
  '#GGGGGG',
])('rejects "%s"', text => {
  expect(normalizeHexColor(text)).toBeNull();
});

test('isHexColor requires the leading #', () => {
  expect([isHexColor('#3ddc84'), isHexColor('3ddc84')]).toEqual([true, false]);
});

test('reads alpha from the first two digits', () => {
  expect(parseHexColor('#33FF0080')).toEqual({ rgbHex: '#FF0080', alpha: 0.2 });
});

test('treats six digits as opaque', () => {
  expect(parseHexColor('#FF0080')).toEqual({ rgbHex: '#FF0080', alpha: 1 });
});
