import { formatDistance } from '../../src/utils/distance';

test.each([
  [0, '0.1 km'],
  [1.24, '1.2 km'],
  [3, '3.0 km'],
  [9.96, '10 km'],
  [24.4, '24 km'],
])('formats %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm, 'en')).toBe(expected);
});

test('uses the Hindi unit with Latin digits', () => {
  expect(formatDistance(1.2, 'hi')).toBe('1.2 किमी');
});
