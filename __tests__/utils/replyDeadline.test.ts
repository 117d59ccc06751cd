import { formatTimeToReply, isLastDayToReply } from '../../src/utils/replyDeadline';

const NOW = Date.parse('2027-01-10T12:00:00Z');

function getExpiry(hoursFromNow: number): string {
  return new Date(NOW + hoursFromNow * 3_600_000).toISOString();
}

test.each([
  [167.9, '6 days to reply'],
  [24, '1 day to reply'],
  [23.9, '23 hours to reply'],
  [1, '1 hour to reply'],
  [0.9, 'Reply now'],
  [-5, 'Reply now'],
])('formats %d hours as "%s"', (hours, expected) => {
  expect(formatTimeToReply(getExpiry(hours), 'en', NOW)).toBe(expected);
});

test.each([
  [24, false],
  [23.9, true],
])('with %d hours left, the last day is %s', (hours, expected) => {
  expect(isLastDayToReply(getExpiry(hours), NOW)).toBe(expected);
});
