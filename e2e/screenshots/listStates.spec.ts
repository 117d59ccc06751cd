import { openDiary } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { openBlockedEmployers, openInvitations, openMyReports } from '../support/jobs';
import { getButton } from '../support/onboarding';
import { capture } from './capture';
import { holdRequests } from './holdRequests';

const LIST_PATHS = [
  '/notifications',
  '/applications',
  '/invitations',
  '/reports',
  '/blocks',
  '/diary',
];

test('loading and failed lists', async ({ page, t, worker, openApp, openTab }) => {
  test.slow();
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

  const failRequests = await holdRequests(page, LIST_PATHS);
  await openApp({ worker });
  await captureLists('loading');
  failRequests();
  await captureLists('error');
});
