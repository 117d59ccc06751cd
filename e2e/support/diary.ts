import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DiaryEntryInput, Language } from '../../src/api/types';
import { formatDate } from '../../src/utils/dates';
import { openProfileItem } from './account';
import { getIndiaDate, type TestWorker } from './api';

interface EntryContent extends Partial<DiaryEntryInput> {
  /** Days from today, so 0 or negative. */
  fullDays?: number[];
  halfDays?: number[];
  /** Amounts by days from today. */
  payments?: [number, number][];
}

export async function createDiaryEntry(worker: TestWorker, content: EntryContent = {}) {
  const { fullDays = [], halfDays = [], payments = [], ...input } = content;
  const id = randomUUID();
  await worker.api.PUT('/diary/{id}', {
    params: { path: { id } },
    body: {
      title: 'Plaster work',
      employerName: 'Sample Builders',
      trade: 'mason',
      dailyWage: 900,
      ...input,
    },
  });
  for (const offset of [...fullDays, ...halfDays]) {
    await worker.api.PUT('/diary/{id}/days/{date}', {
      params: { path: { id, date: getIndiaDate(offset) } },
      body: { portion: halfDays.includes(offset) ? 'half' : 'full' },
    });
  }
  for (const [offset, amount] of payments) {
    await worker.api.PUT('/diary/{id}/payments/{paymentId}', {
      params: { path: { id, paymentId: randomUUID() } },
      body: { kind: 'payment', amount, date: getIndiaDate(offset) },
    });
  }
}

export async function listDiaryEntries(worker: TestWorker) {
  const { data } = await worker.api.GET('/diary');
  return data!.items;
}

export async function openDiary(page: Page, t: TFunction) {
  await openProfileItem(page, t, t('diary.title'));
}

export async function openFirstEntry(page: Page, t: TFunction) {
  await page
    .getByRole('button', { name: t('diary.earned') })
    .first()
    .click();
}

/** Returns today's button in the calendar. */
export function getDayButton(page: Page, language: Language) {
  return page.getByRole('button', { name: new RegExp(`^${formatDate(getIndiaDate(), language)}`) });
}
