// Mirrors server/internal/model/aadhaar_*.go. Both are tested with testdata/aadhaar_cases.json.
import { extractDigits, normalizeDigits } from './digits';

export const AADHAAR_LENGTH = 12;
const MASKED_DIGIT_COUNT = 8;

// prettier-ignore
const VERHOEFF_MULTIPLICATION = [
  '0123456789', '1234067895', '2340178956', '3401289567', '4012395678',
  '5987604321', '6598710432', '7659821043', '8765932104', '9876543210',
];
// prettier-ignore
const VERHOEFF_PERMUTATION = [
  '0123456789', '1576283094', '5803796142', '8916043527',
  '9453126870', '4286573901', '2793806415', '7046913258',
];

/** Groups of digits with no letter between them, and the plus sign of a phone number. */
const DIGIT_SEQUENCE = /\+?\p{Nd}(?:[^\p{L}\p{Nd}]*\p{Nd})*/gu;

function hasVerhoeffChecksum(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((current, digit, index) => {
    const permuted = Number(VERHOEFF_PERMUTATION[index % 8]?.[Number(digit)]);
    return Number(VERHOEFF_MULTIPLICATION[current]?.[permuted]);
  }, 0);
  return checksum === 0;
}

/** Checks length, first digit, palindrome and checksum. `input` may use any script or grouping. */
export function isValidAadhaarNumber(input: string): boolean {
  const digits = extractDigits(input);
  const isPalindrome = digits === [...digits].reverse().join('');
  return /^[2-9][0-9]{11}$/.test(digits) && !isPalindrome && hasVerhoeffChecksum(digits);
}

/** Formats up to 12 digits of `input` in groups of four, as printed on the card. */
export function formatAadhaarNumber(input: string): string {
  const digits = extractDigits(input).slice(0, AADHAAR_LENGTH);
  return digits.replace(/([0-9]{4})(?=[0-9])/g, '$1 ');
}

function maskDigitSequence(sequence: string): string {
  const masked = [...sequence];
  const characters = [...normalizeDigits(sequence)];
  const isDigitAt = (index: number) => /[0-9]/.test(characters[index] ?? '');
  const digitIndexes = characters.flatMap((_, index) => (isDigitAt(index) ? [index] : []));

  digitIndexes.forEach((start, position) => {
    const end = digitIndexes[position + AADHAAR_LENGTH - 1];
    if (end === undefined) return;
    const candidate = characters.slice(start, end + 1).join('');
    const isUngrouped = candidate.length === AADHAAR_LENGTH;
    const coversWholeGroups = !isDigitAt(start - 1) && !isDigitAt(end + 1);
    const isPhoneNumber = characters[start - 1] === '+' && candidate.startsWith('91');
    if ((isUngrouped || coversWholeGroups) && !isPhoneNumber && isValidAadhaarNumber(candidate)) {
      for (const index of digitIndexes.slice(position, position + MASKED_DIGIT_COUNT)) {
        masked[index] = 'X';
      }
    }
  });
  return masked.join('');
}

/** Replaces the first 8 digits of each Aadhaar number in `text` with X. Never lengthens `text`. */
export function maskAadhaarNumbers(text: string): string {
  return text.replace(DIGIT_SEQUENCE, maskDigitSequence);
}
