import { extractDigits, normalizeDigits, parseWholeNumber } from '../../src/utils/digits';

test.each([
  ['Devanagari', '०१२३४५६७८९'],
  ['Bengali', '০১২৩৪৫৬৭৮৯'],
  ['Urdu', '۰۱۲۳۴۵۶۷۸۹'],
  ['full-width', '０１２３４５６７８９'],
  ['mathematical', '𝟘𝟙𝟚𝟛𝟜𝟝𝟞𝟟𝟠𝟡'],
])('normalizeDigits converts %s digits', (_script, digits) => {
  expect(normalizeDigits(digits)).toBe('0123456789');
});

test('normalizeDigits keeps other characters', () => {
  expect(normalizeDigits('₹९५० रोज़')).toBe('₹950 रोज़');
});

test('extractDigits drops everything but digits and keeps leading zeros', () => {
  expect(extractDigits(' ०12-345 ')).toBe('012345');
});

test.each([
  ['850', 850],
  ['₹1,200', 1200],
  [' ८५० ', 850],
  ['0', 0],
  ['', NaN],
  ['8.5', NaN],
  ['-5', NaN],
  ['1e3', NaN],
])('parseWholeNumber reads "%s" as %d', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});
