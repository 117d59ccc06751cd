import { formatRupees } from '../../src/utils/rupees';

test.each([
  [0, '₹0'],
  [950, '₹950'],
  [5700, '₹5,700'],
  [125000, '₹1,25,000'],
  [12500000, '₹1,25,00,000'],
])('formats %d as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});
