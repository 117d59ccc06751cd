import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../api/types';
import { i18n } from '../locales';

const INDIA_OFFSET_MS = 5.5 * 60 * 60 * 1000;
const MINUTES_PER_DAY = 24 * 60;
const dateLocales = { en: enUS, hi };

type Instant = Date | number | string;

/** Returns the date in India at instant, as YYYY-MM-DD, whatever the phone's time zone. */
export function getIndiaDate(instant: Instant = Date.now()): string {
  return new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the days from today in India to date (YYYY-MM-DD), negative for a past date. */
export function countDaysUntil(date: string, now: Instant = Date.now()): number {
  return differenceInCalendarDays(parseISO(date), parseISO(getIndiaDate(now)));
}

/** Formats date (YYYY-MM-DD) with a date-fns pattern. */
export function formatDatePattern(date: string, pattern: string, language: Language): string {
  return format(parseISO(date), pattern, { locale: dateLocales[language] });
}

/** Formats date (YYYY-MM-DD) as "10 January", with the year when it is not the current one. */
export function formatDate(date: string, language: Language, now: Instant = Date.now()): string {
  const isCurrentYear = date.slice(0, 4) === getIndiaDate(now).slice(0, 4);
  return formatDatePattern(date, isCurrentYear ? 'd MMMM' : 'd MMMM yyyy', language);
}

/** Formats date (YYYY-MM-DD) as "Today", "Tomorrow", "Yesterday" or "14 Jan". */
export function formatDay(date: string, language: Language, now: Instant = Date.now()): string {
  const t = i18n.getFixedT(language);
  const dayCount = countDaysUntil(date, now);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.tomorrow');
  if (dayCount === -1) return t('common.yesterday');
  // Abbreviated Hindi months are not in everyday use.
  return formatDatePattern(date, language === 'hi' ? 'd MMMM' : 'd MMM', language);
}

/** Formats a past instant as "just now", "5 min ago", "3 hours ago" or "2 days ago". */
export function formatTimeAgo(
  instant: Instant,
  language: Language,
  now: Instant = Date.now(),
): string {
  const t = i18n.getFixedT(language);
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return t('common.justNow');
  if (minutes < 60) return t('common.minutesAgo', { count: minutes });
  if (minutes < MINUTES_PER_DAY) return t('common.hoursAgo', { count: Math.floor(minutes / 60) });
  return t('common.daysAgo', { count: Math.floor(minutes / MINUTES_PER_DAY) });
}

function getDayPeriod(hour: number) {
  if (hour < 4) return 'earlyHours';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** Formats a 24-hour HH:MM time as "8:00 am" or "सुबह 8:00 बजे". */
export function formatClockTime(clockTime: string, language: Language): string {
  const hour = Number(clockTime.slice(0, 2));
  const time = `${hour % 12 || 12}:${clockTime.slice(3)}`;
  return i18n.t(`common.clockTime.${getDayPeriod(hour)}`, { time, lng: language });
}

/** Formats a countdown as minutes and seconds: 0:24. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
