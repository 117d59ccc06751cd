const DECIMAL_DIGIT = /\p{Nd}/u;
const DECIMAL_DIGITS = /\p{Nd}/gu;

/** Unicode encodes decimal digits in contiguous ranges of ten, each starting at its zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Replaces each decimal digit of any script in `text` with its ASCII digit. */
export function normalizeDigits(text: string): string {
  return text.replace(DECIMAL_DIGITS, (digit) => String(getDigitValue(digit)));
}

/** Returns only the decimal digits of `text`, as ASCII. */
export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/[^0-9]/g, '');
}

/** Parses digits of any script with optional grouping. Returns NaN for any other text. */
export function parseWholeNumber(text: string): number {
  const digits = normalizeDigits(text).replace(/[\s,₹]/g, '');
  return /^[0-9]+$/.test(digits) ? Number(digits) : NaN;
}
