import { foldText } from './foldText';
import type { Query } from './parseQuery';
import type { TextRange } from './textRange';

interface Reading {
  countryCode: string | null;
  /** The digits after the country code and the national leading 0. */
  nationalDigits: string;
}

export interface PhoneNumber {
  /** Every digit as written, and the letters of a vanity number. */
  digits: string;
  /** More than one if the first digits may be a prefix. The last is the shortest. */
  readings: Reading[];
}

const MIN_QUERY_DIGIT_COUNT = 3;
/** Shorter numbers are service codes, which have no prefixes. */
const MIN_NATIONAL_DIGIT_COUNT = 6;
const MIN_BARE_INTERNATIONAL_DIGIT_COUNT = 11;
/** Calling codes are a prefix code, so their first digits give their length. */
const COUNTRY_CODE =
  /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{0,3})/;
/** Russia and Kazakhstan, country code 7, use 8 as the national prefix. */
const RUSSIAN_NATIONAL_NUMBER = /^8[3-9]\d{9}$/;
/** An operator after a digit, except in a service code such as *100*1#. */
const ARITHMETIC = /^[^*#]*\d ?[+*×÷%=]/;

function readNational(digits: string, countryCode: string | null): Reading {
  return { countryCode, nationalDigits: digits.replace(/^0/, '') };
}

function readInternational(digits: string): Reading {
  const [countryCode] = COUNTRY_CODE.exec(digits)!;
  return readNational(digits.slice(countryCode.length), countryCode);
}

export function parsePhoneNumber(text: string): PhoneNumber {
  const digits = foldText(text).letters;
  if (digits.startsWith('00')) {
    return { digits, readings: [readInternational(digits.slice(2))] };
  }
  if (/^\D*[+＋]/.test(text)) {
    return { digits, readings: [readInternational(digits)] };
  }
  const readings = [readNational(digits, null)];
  if (RUSSIAN_NATIONAL_NUMBER.test(digits)) {
    readings.push(readNational(digits.slice(1), '7'));
  }
  if (
    digits.length >= MIN_BARE_INTERNATIONAL_DIGIT_COUNT &&
    digits[0] !== '0'
  ) {
    readings.push(readInternational(digits));
  }
  return { digits, readings };
}

/** Returns null unless `query` can be part of a phone number. */
export function parsePhoneQuery({
  letters,
  source,
}: Query): PhoneNumber | null {
  return letters.length >= MIN_QUERY_DIGIT_COUNT &&
    /^\d+$/.test(letters) &&
    !ARITHMETIC.test(source)
    ? parsePhoneNumber(source)
    : null;
}

function mayShareCountry(a: Reading, b: Reading): boolean {
  return (
    a.countryCode === null ||
    b.countryCode === null ||
    a.countryCode === b.countryCode
  );
}

/** Returns the range of `phoneNumber.digits` that `query` matches, or null. */
export function matchPhoneNumber(
  phoneNumber: PhoneNumber,
  query: PhoneNumber,
): TextRange[] | null {
  const { digits } = phoneNumber;
  const start = digits.indexOf(query.digits);
  const isInternationalQuery = query.readings[0].countryCode !== null;
  // "+1 202" does not match mid-number, but "0012" can be a number's last digits.
  const mayMatchAnywhere = !isInternationalQuery || query.digits[0] === '0';
  if (start === 0 || (start > 0 && mayMatchAnywhere)) {
    return [{ start, end: start + query.digits.length }];
  }
  for (const stored of phoneNumber.readings) {
    const typed = query.readings.find(
      reading =>
        mayShareCountry(reading, stored) &&
        stored.nationalDigits.startsWith(reading.nationalDigits) &&
        (reading.nationalDigits.length >= MIN_QUERY_DIGIT_COUNT - 1 ||
          (stored.countryCode !== null &&
            stored.countryCode === reading.countryCode)),
    );
    if (typed) {
      const prefixLength = digits.length - stored.nationalDigits.length;
      return [{ start: 0, end: prefixLength + typed.nationalDigits.length }];
    }
  }
  return null;
}

/** Whether `a` and `b` reach the same line, however each is formatted. */
export function isSamePhoneNumber(a: string, b: string): boolean {
  if (/[*#]/.test(a + b)) {
    return a.replace(/\s/g, '') === b.replace(/\s/g, '');
  }
  const first = parsePhoneNumber(a);
  const second = parsePhoneNumber(b);
  return (
    first.digits === second.digits ||
    first.readings.some(
      reading =>
        reading.nationalDigits.length >= MIN_NATIONAL_DIGIT_COUNT &&
        second.readings.some(
          other =>
            other.nationalDigits === reading.nationalDigits &&
            mayShareCountry(reading, other),
        ),
    )
  );
}
