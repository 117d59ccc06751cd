import type { Job, Language, Trade } from '../api/types';
import { i18n } from '../locales';
import { countDaysUntil, formatDate } from '../utils/dates';
import { getJobSchedule } from '../utils/jobSchedule';
import { compareWage } from '../utils/wageComparison';
import type { SpeechItem } from './ReadAloudPlayer';

const DEVANAGARI = /[\u0900-\u097F]/;

export function describeRupees(amount: number, language: Language): string {
  return i18n.t('common.spokenRupees', { count: amount, lng: language });
}

export function describeWork(trade: Trade, language: Language): string {
  const t = i18n.getFixedT(language);
  if (trade === 'other') return t('jobs.speech.otherWork');
  return t('jobs.speech.work', { trade: t(`trades.${trade}`) });
}

function describeDistance(distanceKm: number, language: Language): string {
  const t = i18n.getFixedT(language);
  if (distanceKm < 1) return t('jobs.speech.underOneKilometre');
  return t('jobs.speech.distance', { count: Math.round(distanceKm) });
}

function describeStart(startDate: string, language: Language, now: number): string {
  const t = i18n.getFixedT(language);
  const daysUntilStart = countDaysUntil(startDate, now);
  if (daysUntilStart < 0) return t('jobs.speech.started');
  if (daysUntilStart === 0) return t('jobs.speech.fromToday');
  if (daysUntilStart === 1) return t('jobs.speech.fromTomorrow');
  return t('jobs.speech.fromDate', { date: formatDate(startDate, language, now) });
}

/** Uses only the job's structured fields, so the employer's language does not matter. */
export function describeJob(job: Job, language: Language, now = Date.now()): string {
  const t = i18n.getFixedT(language);
  return t('jobs.speech.job', {
    work: describeWork(job.trade, language),
    wage: describeRupees(job.dailyWage, language),
    distance: describeDistance(job.distanceKm, language),
    start: describeStart(job.startDate, language, now),
    duration: t('jobs.speech.duration', { count: getJobSchedule(job, now).dayCount }),
  });
}

/** Returns the total for the job and, given a `medianWage`, how the wage compares with it. */
export function describePay(job: Job, medianWage: number | null, language: Language): SpeechItem[] {
  const t = i18n.getFixedT(language);
  const total = describeRupees(job.dailyWage * getJobSchedule(job).dayCount, language);
  const totalItem = { text: t('jobs.speech.total', { total }) };
  if (medianWage === null) return [totalItem];

  const { level, difference } = compareWage(job.dailyWage, medianWage);
  const text = t(`jobs.speech.${level}`, { difference: describeRupees(difference, language) });
  return [totalItem, { text }];
}

/** Chooses the voice for text that an employer wrote by its script. */
export function quoteEmployerText(text: string, id?: string): SpeechItem {
  return { id, text, language: DEVANAGARI.test(text) ? 'hi' : 'en' };
}
