import { extractDigits, normalizeDigits } from '../../src/utils/digits';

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
