import { applyToJob, createWorker, inviteWorker, setApplicationStatus } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  chooseFilter,
  createJobAt,
  createWageGuideJobs,
  expireCachedJobs,
  getVisibleText,
  openJob,
  removeJob,
  updateJob,
} from '../support/jobs';
import { getButton } from '../support/onboarding';
import { recordSpeech } from '../support/speech';
import { capture, captureWhole } from './capture';
import { holdRequests } from './holdRequests';
import { createSampleJobs } from './sampleJobs';

const HOME_LOCALITIES = { en: 'Laxmi Nagar', hi: 'लक्ष्मी नगर' };
const LAXMI_NAGAR = { lat: 28.6304, lng: 77.2773 };

test('job list', async ({ page, context, t, language, home, openApp }) => {
  const worker = await createWorker({ ...home, locality: HOME_LOCALITIES[language] });
  const jobs = await createSampleJobs(home, language);
  await applyToJob(worker, jobs[1].id);
  await setApplicationStatus((await applyToJob(worker, jobs[4].id)).id, 'shortlisted');
  const speech = await recordSpeech(page, { holdUtterances: true });
  await openApp({ worker });
  await expect(page.getByText(jobs[0].title)).toBeVisible();
  await capture(page, 'jobs');
  await captureWhole(page, 'jobs-whole');

  await getButton(page, t('common.kilometres', { distance: 10 })).click();
  await capture(page, 'jobs-filter-radius');
  await page.getByRole('radio', { checked: true }).click();
  await getButton(page, t('jobs.filters.allTrades')).click();
  await capture(page, 'jobs-filter-trade');
  await page.getByRole('radio', { checked: true }).click();
  await getButton(page, t('jobs.filters.wage')).click();
  await capture(page, 'jobs-filter-wage');
  await page.getByRole('radio', { checked: true }).click();

  await getButton(page, t('common.readAloud.start')).click();
  await expect.poll(speech.getSpokenTexts).toHaveLength(1);
  await speech.finishUtterance();
  await capture(page, 'jobs-read-aloud');
  await getButton(page, t('common.readAloud.stop')).click();

  await context.setOffline(true);
  await getButton(page, t('jobs.apply')).first().click();
  await expect(page.getByText(t('offline.queued'))).toBeVisible();
  await capture(page, 'jobs-offline');
  await openJob(page, jobs[0].title);
  await capture(page, 'job-detail-offline');
});

test('job list of the sample data', async ({ page, t, openApp }) => {
  await openApp({ worker: await createWorker(LAXMI_NAGAR) });
  await expect(getButton(page, t('jobs.apply')).first()).toBeVisible();
  await capture(page, 'jobs-sample-data');
});

test('job list without jobs', async ({ page, t, home, worker, openApp }) => {
  await createWageGuideJobs(home, 20, 850);
  await openApp({ worker });
  await expect(
    page.getByText(t('jobs.empty.widerCount', { count: 10, distance: 25 })),
  ).toBeVisible();
  await captureWhole(page, 'jobs-empty');

  await chooseFilter(page, t('jobs.filters.allTrades'), t('trades.electrician'));
  await expect(page.getByText(t('jobs.empty.filteredTitle'))).toBeVisible();
  await captureWhole(page, 'jobs-empty-filtered');
});

test('job list before it loads', async ({ page, t, worker, openApp }) => {
  const failRequests = await holdRequests(page, ['/jobs']);
  await openApp({ worker });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'jobs-loading');

  failRequests();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureWhole(page, 'jobs-error');
});

test('job detail', async ({ page, t, language, home, worker, openApp }) => {
  const jobs = await createSampleJobs(home, language);
  await createWageGuideJobs(home, 12, 850);
  await inviteWorker(worker, jobs[5].id);
  await openApp({ worker });
  await openJob(page, jobs[0].title);
  await expect(page.getByText(t('jobs.detail.above', { difference: '₹100' }))).toBeVisible();
  await capture(page, 'job-detail');
  await captureWhole(page, 'job-detail-whole');

  await getButton(page, t('jobs.apply')).click();
  await expect(getButton(page, t('myJobs.withdraw.longAction'))).toBeVisible();
  await captureWhole(page, 'job-detail-applied');

  await setApplicationStatus((await applyToJob(worker, jobs[0].id)).id, 'hired');
  await expect(getButton(page, t('myJobs.engagement.call'))).toBeVisible();
  await captureWhole(page, 'job-detail-hired');

  await getButton(page, t('common.back')).click();
  await page.getByTestId('job-list').evaluate((list) => list.scrollTo(0, list.scrollHeight));
  await openJob(page, jobs[5].title);
  await captureWhole(page, 'job-detail-invited');
});

test('job detail of a job that has ended', async ({ page, t, home, worker, openApp }) => {
  const closedJob = await createJobAt(home, 1, { title: 'Roof slab casting' });
  const removedJob = await createJobAt(home, 2, { title: 'Easy work, fee first' });
  await page.clock.install();
  await openApp({ worker });
  await expect(page.getByText(closedJob.title)).toBeVisible();
  await updateJob(closedJob.id, { status: 'filled' });
  await removeJob(removedJob.id);
  await expireCachedJobs(page);

  await openJob(page, closedJob.title);
  await expect(getVisibleText(page, t('jobs.detail.closedMessage'))).toBeVisible();
  await capture(page, 'job-detail-closed');

  await getButton(page, t('common.back')).click();
  await page.getByRole('button', { name: removedJob.title }).click();
  await expect(page.getByText(t('jobs.detail.removedTitle'))).toBeVisible();
  await capture(page, 'job-detail-removed');
});
