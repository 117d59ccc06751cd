import { normalizeDigits } from './digits';

const COUNTRY_CODE = '91';
const NATIONAL_LENGTH = 10;
// The longest prefix is tried first, and only while ten digits remain after it.
const DIALLED_NUMBER = /^(?:0091|091|910|91|0)?([0-9]{10})$/;
const SEPARATORS = /[\s\p{Pd}\p{Cf}().+]/gu;

export type PhoneProblem = 'notDigits' | 'tooShort' | 'tooLong' | 'notMobile';

export type ParsedPhone =
  { phone: string; problem?: never } | { phone?: never; problem: PhoneProblem };

/** Parses an Indian mobile number, as typed or pasted, to E.164. */
export function parsePhone(input: string): ParsedPhone {
  const text = normalizeDigits(input).trim();
  const digits = text.replace(SEPARATORS, '');
  if (/[^0-9]/.test(digits)) return { problem: 'notDigits' };

  const hasCountryCode = text.includes('+');
  if (hasCountryCode && !digits.startsWith(COUNTRY_CODE)) return { problem: 'notMobile' };
  const minLength = NATIONAL_LENGTH + (hasCountryCode ? COUNTRY_CODE.length : 0);
  if (digits.length < minLength) return { problem: 'tooShort' };

  const nationalNumber = DIALLED_NUMBER.exec(digits)?.[1];
  if (!nationalNumber) return { problem: 'tooLong' };
  if (!/^[6-9]/.test(nationalNumber)) return { problem: 'notMobile' };
  return { phone: `+${COUNTRY_CODE}${nationalNumber}` };
}

/** Formats an E.164 mobile number as +91 98765 43210, and returns any other text unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91([6-9][0-9]{4})([0-9]{5})$/, '+91 $1 $2');
}
