import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { components } from '../../src/api/schema';
import type { Position } from '../../src/services/types';
import { openProfileItem } from './account';
import { createEmployer, createJob, moderator, moveNorth, partner, type TestWorker } from './api';
import { runSql } from './database';

type Schemas = components['schemas'];

export function createJobAt(
  home: Position,
  distanceKm: number,
  input: Partial<Schemas['JobInput']> = {},
) {
  return createJob({ ...moveNorth(home, distanceKm), ...input });
}

/** Posts the fewest mason jobs and employers for which the server gives a median wage. */
export async function createWageGuideJobs(home: Position, distanceKm: number, dailyWage: number) {
  const employers = await Promise.all([createEmployer(), createEmployer(), createEmployer()]);
  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      createJobAt(home, distanceKm, { dailyWage, employerId: employers[index % 3].id }),
    ),
  );
}

export async function updateJob(id: string, body: Schemas['JobUpdate']) {
  await partner.PATCH('/partner/jobs/{id}', { params: { path: { id } }, body });
}

export async function removeJob(id: string) {
  await moderator.PATCH('/moderation/jobs/{id}', {
    params: { path: { id } },
    body: { status: 'removed' },
  });
}

export async function listJobWorkers(id: string) {
  const { data } = await partner.GET('/partner/jobs/{id}/workers', { params: { path: { id } } });
  return data!.items;
}

export async function backdateInvitation(id: string, interval: string) {
  await runSql('UPDATE invitations SET sent_at = now() - $2::interval WHERE id = $1', [
    id,
    interval,
  ]);
}

export async function listReports(worker: TestWorker) {
  const { data } = await worker.api.GET('/reports');
  return data!.items;
}

export async function setReportStatus(id: string, status: Schemas['ReportModeration']['status']) {
  await moderator.PATCH('/moderation/reports/{id}', { params: { path: { id } }, body: { status } });
}

export async function setUserStatus(id: string, status: Schemas['UserModeration']['status']) {
  await moderator.PATCH('/moderation/users/{id}', { params: { path: { id } }, body: { status } });
}

/** Makes the cached jobs stale. It fires no timer, so nothing is refetched until it is opened. */
export async function expireCachedJobs(page: Page) {
  await page.clock.setSystemTime(Date.now() + 2 * 60_000);
}

/** Skips the screens that stay mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true });
}

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export async function openJob(page: Page, title: string) {
  await page.getByRole('button', { name: title }).first().click();
  await page.getByRole('heading', { name: title }).waitFor();
}

export async function openInvitations(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('navigation.tabs.MyJobs') }).click();
  await page.getByRole('tab', { name: new RegExp(`^${t('myJobs.invitations')}`) }).click();
}

export async function chooseSafetyOption(
  page: Page,
  t: TFunction,
  option: 'job' | 'user' | 'block',
) {
  await page.getByRole('button', { name: t('reports.reportOrBlock') }).click();
  await page.getByRole('button', { name: t(`reports.options.${option}`) }).click();
}

export async function chooseFilter(page: Page, chipLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: chipLabel, exact: true }).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
}

export async function openMyReports(page: Page, t: TFunction) {
  await openProfileItem(page, t, t('reports.list.title'));
}

export async function openBlockedEmployers(page: Page, t: TFunction) {
  await openProfileItem(page, t, t('settings.title'));
  await page.getByRole('button', { name: t('reports.blocked.title') }).click();
}
