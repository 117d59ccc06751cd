import type { TFunction } from 'i18next';

import type { DiaryEntry, Language } from '../api/types';
import { i18n } from '../locales';
import { describeRupees, describeWork } from '../speech/jobSpeech';
import { formatDatePattern } from '../utils/dates';
import { formatRupees } from '../utils/rupees';
import { getDayPay, getTotals } from './totals';

export function getEntryTitle(entry: DiaryEntry, language: Language): string {
  return entry.title || describeWork(entry.trade, language);
}

function formatDue(due: number, t: TFunction): string {
  if (due === 0) return t('diary.due.none');
  const amount = formatRupees(Math.abs(due));
  return t(due > 0 ? 'diary.due.amount' : 'diary.due.advance', { amount });
}

/** Speaks the entry from its fields, because its title can be in any language. */
export function describeEntry(entry: DiaryEntry, language: Language): string {
  const t = i18n.getFixedT(language);
  const { earned, received, due } = getTotals([entry]);
  return t(due < 0 ? 'diary.speech.entryInAdvance' : 'diary.speech.entry', {
    work: describeWork(entry.trade, language),
    earned: describeRupees(earned, language),
    received: describeRupees(received, language),
    balance: describeRupees(Math.abs(due), language),
  });
}

/** Returns the plain-text statement that the worker shares with an employer. */
export function formatStatement(entry: DiaryEntry, language: Language): string {
  const t = i18n.getFixedT(language);
  const { dayCount, earned, received, due } = getTotals([entry]);
  const formatLine = (date: string, label: string, amount: number) =>
    `${formatDatePattern(date, 'd MMMM yyyy', language)}: ${label}, ${formatRupees(amount)}`;

  const sections = [
    [
      t('diary.statement.heading', { title: getEntryTitle(entry, language) }),
      entry.employerName,
      t('diary.statement.wage', { amount: formatRupees(entry.dailyWage) }),
    ],
    [
      t('diary.statement.earned', { dayCount, amount: formatRupees(earned) }),
      ...entry.days.map(({ date, portion }) =>
        formatLine(date, t(`diary.portions.${portion}`), getDayPay(entry.dailyWage, portion)),
      ),
    ],
    [
      t('diary.statement.received', { amount: formatRupees(received) }),
      ...entry.payments.map(({ date, kind, amount }) =>
        formatLine(date, t(`diary.paymentKinds.${kind}`), amount),
      ),
    ],
    [formatDue(due, t), t('diary.statement.source')],
  ];
  return sections.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
