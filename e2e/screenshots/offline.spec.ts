import { applyToJob, createJob, moveNorth, partner } from '../support/api';
import { expect, test } from '../support/fixtures';
import { interceptApi, waitForCache } from '../support/network';
import { getButton } from '../support/onboarding';
import { capture } from './capture';

const TITLES = {
  en: ['Boundary wall brickwork', 'Shop wiring', 'Kitchen floor tiles'],
  hi: ['चारदीवारी की चिनाई', 'दुकान की वायरिंग', 'फ़र्श पर टाइल लगाना'],
};

test('offline states', async ({ page, home, worker, language, t, openApp, openTab }) => {
  const [wallTitle, wiringTitle, tilesTitle] = TITLES[language];
  const { id } = await createJob({ ...moveNorth(home, 1.2), title: wallTitle });
  await createJob({
    ...moveNorth(home, 2.1),
    title: wiringTitle,
    trade: 'electrician',
    dailyWage: 1000,
  });
  const tilesJob = await createJob({ ...moveNorth(home, 3), title: tilesTitle, trade: 'tiler' });
  await applyToJob(worker, tilesJob.id);
  const network = await interceptApi(page);
  await openApp({ worker });
  await waitForCache(page, id, '"queryKey":["applications"');

  network.state = 'offline';
  await page.clock.install({ time: Date.now() + 2.5 * 3_600_000 });
  await page.reload();
  await getButton(page, t('jobs.apply')).first().click();
  await expect(page.getByText(t('offline.queued'))).toBeVisible();
  await capture(page, 'offline-jobs-queued');

  await page.getByText(wallTitle).click();
  await capture(page, 'offline-job-detail-queued');
  await getButton(page, t('common.back')).click();
  await openTab('MyJobs');
  await capture(page, 'offline-my-jobs-queued');

  await partner.PATCH('/partner/jobs/{id}', {
    params: { path: { id } },
    body: { status: 'filled' },
  });
  network.state = 'online';
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('toast')).toBeVisible();
  await capture(page, 'offline-dropped');

  network.state = 'stalled';
  await page.reload();
  await expect(page.getByTestId('toast')).toContainText(t('errors.timeout'));
  await capture(page, 'offline-timeout');
});
