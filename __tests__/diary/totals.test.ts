import * as fc from 'fast-check';

import { getDayPay, getMonthTotals, getTotalDue, getTotals } from '../../src/diary/totals';
import { diary, MONTHS, RUN_OPTIONS } from './arbitraries';
import { sampleEntry } from './sampleEntry';

test('totals a full day, a half day and an advance', () => {
  expect(getTotals([sampleEntry])).toEqual({
    dayCount: 1.5,
    earned: 1350,
    received: 500,
    due: 850,
  });
});

test('rounds half of an odd wage up', () => {
  expect(getDayPay(855, 'half')).toBe(428);
});

test("an advance from one employer does not reduce another's debt", () => {
  const overpaidEntry = { ...sampleEntry, id: 'b', days: [] };
  expect(getTotalDue([sampleEntry, overpaidEntry])).toBe(850);
});

test('earnings are the days times the wage, plus at most 50 paise for each half day', () => {
  fc.assert(
    fc.property(diary, (entries) => {
      for (const entry of entries) {
        const { dayCount, earned } = getTotals([entry]);
        const halfDayCount = entry.days.filter(({ portion }) => portion === 'half').length;
        const rounding = entry.dailyWage % 2 === 1 ? halfDayCount / 2 : 0;
        expect(earned).toBe(dayCount * entry.dailyWage + rounding);
      }
    }),
    RUN_OPTIONS,
  );
});

test.each(['earned', 'received', 'due', 'dayCount'] as const)(
  'the months add up to the total %s',
  (field) => {
    fc.assert(
      fc.property(diary, (entries) => {
        const monthSum = getMonthTotals(entries, MONTHS).reduce(
          (sum, month) => sum + month[field],
          0,
        );
        expect(monthSum).toBe(getTotals(entries)[field]);
      }),
      RUN_OPTIONS,
    );
  },
);

test('paying what is due settles an entry', () => {
  fc.assert(
    fc.property(diary, (entries) => {
      const settledEntries = entries.map((entry) => {
        const amount = getTotalDue([entry]);
        const payment = { id: 'last', kind: 'payment' as const, amount, date: '2027-01-31' };
        return { ...entry, payments: [...entry.payments, payment] };
      });
      expect(getTotalDue(settledEntries)).toBe(0);
    }),
    RUN_OPTIONS,
  );
});
