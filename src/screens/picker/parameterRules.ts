import { MAX_QUERY_LENGTH } from '../../constants/limits';
import type { ButtonSlot } from '../../types/widget';

export type SlotParameter = Pick<ButtonSlot, 'param' | 'paramLabel'>;

const MAX_PHONE_NUMBER_LENGTH = 64;
/** Digits with separators, pauses (`,` `;`) and service-code keys (`*` `#`). */
const DIALABLE_TEXT = /^\(?\+?[\p{Nd}\s().,;*#/-]+$/u;

export function findLinkError(
  text: string,
  isOptional: boolean,
): 'empty' | 'tooLong' | null {
  const { length } = text.trim();
  if (length === 0 && !isOptional) {
    return 'empty';
  }
  return length > MAX_QUERY_LENGTH ? 'tooLong' : null;
}

/** Removes what pasting adds: direction marks, wide forms and typographic dashes. */
export function normalizePhoneNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .trim()
    .replace(/^tel:\s*/i, '');
}

/** `phoneNumber` comes from `normalizePhoneNumber`. */
export function findPhoneNumberError(
  phoneNumber: string,
): 'empty' | 'invalid' | 'tooLong' | null {
  if (phoneNumber === '') {
    return 'empty';
  }
  if (phoneNumber.length > MAX_PHONE_NUMBER_LENGTH) {
    return 'tooLong';
  }
  return DIALABLE_TEXT.test(phoneNumber) && /\p{Nd}/u.test(phoneNumber)
    ? null
    : 'invalid';
}
