import { parseWebUrl } from './parseWebUrl';

test.each([
  ['https://example.org/a?b=c#d', 'https://example.org/a?b=c#d'],
  [' HTTP://example.org/Path ', 'http://example.org/Path'],
  ['bbc.co.uk/news', 'https://bbc.co.uk/news'],
  ['Example.com:8443', 'https://Example.com:8443'],
  ['gov.uk', 'https://gov.uk'],
  ['ｅｘａｍｐｌｅ。ｃｏｍ/（a）', 'https://example.com/（a）'],
  ['\u202Aexample.com/a\u202C', 'https://example.com/a'],
  ['192.0.2.1', 'http://192.0.2.1'],
  ['http://intranet', 'http://intranet'],
])('resolves %j to %s', (text, expectedHref) => {
  expect(parseWebUrl(text).href).toBe(expectedHref);
});

test.each([
  '',
  'cats',
  'report.pdf',
  'node.js',
  '3.14',
  '你好。世界',
  'see example.com',
  'jo@example.com',
  'https://',
  'file:///sdcard/a.com',
  'intent://example.com#Intent;end',
  'tel:5550177',
  'ftp://example.com',
  'https://bank.example\\@other.example',
])('rejects %j', text => {
  expect(parseWebUrl(text)).toBeNull();
});

test('reports the real host of a URL with credentials', () => {
  expect(parseWebUrl('https://bank.example@other.example/').host).toBe(
    'other.example',
  );
});
