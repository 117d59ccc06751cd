import { differenceInHours } from 'date-fns/differenceInHours';

import type { Language } from '../api/types';
import { i18n } from '../locales';

const HOURS_PER_DAY = 24;

export function isLastDayToReply(expiresAt: string, now = Date.now()): boolean {
  return differenceInHours(expiresAt, now) < HOURS_PER_DAY;
}

/** Formats the time until `expiresAt`. It rounds down, so it never overstates the time left. */
export function formatTimeToReply(expiresAt: string, language: Language, now = Date.now()): string {
  const t = i18n.getFixedT(language);
  const hourCount = differenceInHours(expiresAt, now);
  if (hourCount < 1) return t('myJobs.invitation.replyNow');
  if (hourCount < HOURS_PER_DAY) return t('myJobs.invitation.hoursToReply', { count: hourCount });
  return t('myJobs.invitation.daysToReply', { count: Math.floor(hourCount / HOURS_PER_DAY) });
}
