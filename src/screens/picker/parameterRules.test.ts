import { findPhoneNumberError, normalizePhoneNumber } from './parameterRules';

test.each([
  ['\u202A+44 7700 900123\u202C', '+44 7700 900123'],
  ['０２０–７９４６', '020-7946'],
  [' TEL:112', '112'],
])('normalises the pasted number %j', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});

test.each([
  '112',
  '(+44) 20 7946 0990',
  '+1 617 555 0120,,42#',
  '*#06#',
  '٠٧٧٠٠٩٠٠١٢٣',
])('accepts %s', phoneNumber => {
  expect(findPhoneNumberError(phoneNumber)).toBeNull();
});

test.each([
  ['', 'empty'],
  ['+', 'invalid'],
  ['(-)', 'invalid'],
  ['555?body=x', 'invalid'],
  ['1'.repeat(65), 'tooLong'],
])('refuses "%s" as %s', (phoneNumber, expectedError) => {
  expect(findPhoneNumberError(phoneNumber)).toBe(expectedError);
});
