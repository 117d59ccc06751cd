import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

// A month is YYYY-MM and a date is YYYY-MM-DD.

/** The server refuses earlier dates. */
export const FIRST_MONTH = '2020-01';
const DAYS_PER_WEEK = 7;

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, offset: number): string {
  return format(addMonths(parseISO(month), offset), 'yyyy-MM');
}

/** Lists `count` months, oldest first, ending with `lastMonth`. */
export function listMonths(lastMonth: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => shiftMonth(lastMonth, index - count + 1));
}

/** Lists the weeks of `month` from Sunday to Saturday, with null outside the month. */
export function listWeeks(month: string): (string | null)[][] {
  const firstDay = parseISO(month);
  const dayCount = getDaysInMonth(firstDay);
  const weekCount = Math.ceil((firstDay.getDay() + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => {
      const day = weekIndex * DAYS_PER_WEEK + weekday - firstDay.getDay() + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}
