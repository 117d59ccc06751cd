import type { Page } from '@playwright/test';

import { openDiary } from '../support/diary';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openBlockedEmployers, openInvitations, openMyReports } from '../support/jobs';
import { getButton } from '../support/onboarding';
import { capture } from './capture';

const LIST_REQUESTS = new RegExp(
  `^${API_URL}/(notifications|applications|invitations|reports|blocks|diary)(\\?|$)`,
);

/** Holds the list requests until the returned function fails them, and all later ones. */
async function holdListRequests(page: Page) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(LIST_REQUESTS, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'internal', message: '' } });
  });
  return failRequests;
}

test('loading and failed lists', async ({ page, t, worker, openApp, openTab }) => {
  const goBack = () => getButton(page, t('common.back')).click();

  async function captureLists(state: 'loading' | 'error') {
    const indicator =
      state === 'loading' ? page.getByRole('progressbar') : getButton(page, t('common.retry'));
    async function captureList(name: string) {
      await expect(indicator.first()).toBeVisible();
      await capture(page, `${name}-${state}`);
    }

    await openTab('Jobs');
    await getButton(page, t('notifications.title')).click();
    await captureList('notifications');
    await goBack();

    await openTab('MyJobs');
    await page.getByRole('tab', { name: t('myJobs.applied') }).click();
    await captureList('my-jobs');
    await openInvitations(page, t);
    await captureList('invitations');

    await openDiary(page, t);
    await captureList('diary');
    await goBack();

    await openMyReports(page, t);
    await captureList('my-reports');
    await goBack();

    await openBlockedEmployers(page, t);
    await captureList('blocked-employers');
    await goBack();
    await goBack();
  }

  const failRequests = await holdListRequests(page);
  await openApp({ worker });
  await captureLists('loading');
  failRequests();
  await captureLists('error');
});
