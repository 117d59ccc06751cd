import * as fc from 'fast-check';

import { getJobSchedule, isJobOpen } from '../../src/utils/jobSchedule';

const DAY_MS = 86_400_000;
const job = { startDate: '2027-01-10', durationDays: 3, status: 'open' } as const;

test.each([
  ['2027-01-09T12:00+05:30', 'upcoming', 3],
  ['2027-01-10T23:59+05:30', 'upcoming', 3],
  ['2027-01-11T00:00+05:30', 'running', 2],
  ['2027-01-12T23:59+05:30', 'running', 1],
  ['2027-01-13T00:00+05:30', 'ended', 3],
])('at %s a three-day job from 10 January is %s with %d days', (time, phase, dayCount) => {
  expect(getJobSchedule(job, Date.parse(time))).toEqual({ phase, dayCount });
});

test("yesterday's one-day job is not open at 05:00 IST, before the UTC date changes", () => {
  expect(isJobOpen({ ...job, durationDays: 1 }, Date.parse('2027-01-11T05:00+05:30'))).toBe(false);
});

test('a filled job is not open before its start', () => {
  expect(isJobOpen({ ...job, status: 'filled' }, Date.parse('2027-01-09T12:00+05:30'))).toBe(false);
});

test('the day count is between 1 and the duration at any time', () => {
  const dayOffsets = fc.integer({ min: -400, max: 400 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 365 }), dayOffsets, (durationDays, dayOffset) => {
      const now = Date.parse(job.startDate) + dayOffset * DAY_MS;
      const { dayCount } = getJobSchedule({ ...job, durationDays }, now);
      return dayCount >= 1 && dayCount <= durationDays;
    }),
    { seed: 1 },
  );
});
