import type { DayPortion, DiaryEntry } from '../api/types';

export interface DiaryTotals {
  /** Two half days count as one day. */
  dayCount: number;
  earned: number;
  received: number;
  /** Negative when the worker has received more than was earned. */
  due: number;
}

export interface MonthTotals extends DiaryTotals {
  /** YYYY-MM. */
  month: string;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Half of an odd wage is rounded up, so that every amount is in whole rupees. */
export function getDayPay(dailyWage: number, portion: DayPortion): number {
  return portion === 'full' ? dailyWage : Math.ceil(dailyWage / 2);
}

/** Totals the days and payments whose date starts with `datePrefix`. */
export function getTotals(entries: readonly DiaryEntry[], datePrefix = ''): DiaryTotals {
  const isIncluded = ({ date }: { date: string }) => date.startsWith(datePrefix);
  const days = entries.flatMap(({ days, dailyWage }) =>
    days.filter(isIncluded).map(({ portion }) => ({ portion, dailyWage })),
  );
  const payments = entries.flatMap((entry) => entry.payments.filter(isIncluded));

  const dayCount = sum(days.map(({ portion }) => (portion === 'full' ? 1 : 0.5)));
  const earned = sum(days.map(({ dailyWage, portion }) => getDayPay(dailyWage, portion)));
  const received = sum(payments.map(({ amount }) => amount));
  return { dayCount, earned, received, due: earned - received };
}

/** An advance from one employer does not reduce what another owes. */
export function getTotalDue(entries: readonly DiaryEntry[]): number {
  return sum(entries.map((entry) => Math.max(0, getTotals([entry]).due)));
}

export function getMonthTotals(entries: readonly DiaryEntry[], months: string[]): MonthTotals[] {
  return months.map((month) => ({ month, ...getTotals(entries, month) }));
}
