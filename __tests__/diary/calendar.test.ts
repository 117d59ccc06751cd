import { listMonths, listWeeks } from '../../src/diary/calendar';

test('lists months across a new year', () => {
  expect(listMonths('2027-01', 3)).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('starts January 2027 on a Friday', () => {
  expect(listWeeks('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
  ]);
});

test.each([
  ['2027-01', 31],
  ['2027-02', 28],
  ['2028-02', 29],
])('lists every day of %s', (month, dayCount) => {
  expect(listWeeks(month).flat().filter(Boolean)).toHaveLength(dayCount);
});
