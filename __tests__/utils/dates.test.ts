import {
  formatClockTime,
  formatCountdown,
  formatDate,
  formatDay,
  formatTimeAgo,
  getIndiaDate,
} from '../../src/utils/dates';

// 05:00 on 11 January in India, while it is still 10 January in UTC.
const NOW = '2027-01-10T23:30:00Z';

test.each([
  ['2027-01-10T18:29:59Z', '2027-01-10'],
  ['2027-01-10T18:30:00Z', '2027-01-11'],
])('the date in India at %s is %s', (instant, expected) => {
  expect(getIndiaDate(instant)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Yesterday', 'बीता कल'],
  ['2027-01-11', 'Today', 'आज'],
  ['2027-01-12', 'Tomorrow', 'कल'],
  ['2027-01-14', '14 Jan', '14 जनवरी'],
])('formatDay names %s by the date in India', (date, english, hindi) => {
  expect([formatDay(date, 'en', NOW), formatDay(date, 'hi', NOW)]).toEqual([english, hindi]);
});

test.each([
  ['2027-01-03', '3 January'],
  ['2026-12-28', '28 December 2026'],
])('formatDate gives the year of %s only when it is not the current one', (date, expected) => {
  expect(formatDate(date, 'en', NOW)).toBe(expected);
});

test.each([
  ['2027-01-10T23:35:00Z', 'just now', 'अभी-अभी'],
  ['2027-01-10T23:25:00Z', '5 min ago', '5 मिनट पहले'],
  ['2027-01-10T22:00:00Z', '1 hour ago', '1 घंटा पहले'],
  ['2027-01-10T21:00:00Z', '2 hours ago', '2 घंटे पहले'],
  ['2027-01-07T23:00:00Z', '3 days ago', '3 दिन पहले'],
])('formatTimeAgo describes %s', (instant, english, hindi) => {
  expect([formatTimeAgo(instant, 'en', NOW), formatTimeAgo(instant, 'hi', NOW)]).toEqual([
    english,
    hindi,
  ]);
});

test.each([
  ['00:15', '12:15 am', 'रात 12:15 बजे'],
  ['08:00', '8:00 am', 'सुबह 8:00 बजे'],
  ['12:30', '12:30 pm', 'दोपहर 12:30 बजे'],
  ['17:00', '5:00 pm', 'शाम 5:00 बजे'],
  ['21:45', '9:45 pm', 'रात 9:45 बजे'],
])('formatClockTime names the part of the day of %s', (time, english, hindi) => {
  expect([formatClockTime(time, 'en'), formatClockTime(time, 'hi')]).toEqual([english, hindi]);
});

test('formatCountdown pads the seconds', () => {
  expect(formatCountdown(64)).toBe('1:04');
});
