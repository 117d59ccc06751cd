import { applyToJob, inviteWorker, setApplicationStatus } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createJobAt,
  createWageGuideJobs,
  expireCachedJobs,
  getSheetButton,
  getVisibleText,
  openJob,
  removeJob,
  updateJob,
} from './support/jobs';
import { getButton } from './support/onboarding';
import { recordSpeech } from './support/speech';

test('acceptance check 4: two taps on Apply make one application', async ({
  page,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const job = await createJobAt(home, 3);
  await openApp({ worker });
  await openJob(page, job.title);

  await getButton(page, 'Apply').dblclick();

  await expect(getButton(page, 'Applied')).toBeVisible();
  await expect
    .poll(async () => (await worker.api.GET('/applications')).data?.items)
    .toHaveLength(1);
  await getButton(page, 'Back').click();
  await openTab('MyJobs');
  await expect(page.getByTestId('application-card')).toHaveText([/Boundary wall brickwork/]);
});

test('shows the description, the total and the map', async ({ page, home, worker, openApp }) => {
  const job = await createJobAt(home, 3, { dailyWage: 950, durationDays: 6 });
  await openApp({ worker });

  await openJob(page, job.title);

  await expect(page.getByText(job.description)).toBeVisible();
  await expect(page.getByText('₹5,700 for 6 days')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Map of Shakarpur' })).toBeVisible();
});

test('compares the wage offline with the median that the list cached', async ({
  page,
  context,
  home,
  worker,
  openApp,
}) => {
  const job = await createJobAt(home, 1, { title: 'Roof slab casting', dailyWage: 950 });
  await createWageGuideJobs(home, 5, 850);
  const guideRequest = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/wage-guide'),
  );
  await openApp({ worker });
  await guideRequest;
  await context.setOffline(true);

  await openJob(page, job.title);

  await expect(page.getByText('₹100 above usual nearby')).toBeVisible();
});

test('makes no comparison with too few jobs', async ({ page, home, worker, openApp }) => {
  const job = await createJobAt(home, 1, { title: 'Roof slab casting', dailyWage: 950 });
  await createJobAt(home, 2, { dailyWage: 500 });
  const guideResponse = page.waitForResponse(/\/wage-guide/);
  await openApp({ worker });
  await guideResponse;

  await openJob(page, job.title);

  await expect(page.getByText(/usual/)).toHaveCount(0);
});

test('reads the job, its pay and the next step aloud', async ({ page, home, worker, openApp }) => {
  const job = await createJobAt(home, 1.2, { title: 'Roof slab casting', dailyWage: 750 });
  await createWageGuideJobs(home, 5, 850);
  const speech = await recordSpeech(page);
  await openApp({ worker });
  await openJob(page, job.title);
  await expect(page.getByText('₹100 below usual nearby')).toBeVisible();

  await getButton(page, 'Read aloud').click();

  await expect
    .poll(speech.getSpokenTexts)
    .toEqual([
      'Mason work, 750 rupees a day, 1 kilometre away, from tomorrow, for 6 days',
      '4500 rupees in all.',
      'That is 100 rupees a day less than usual nearby.',
      job.description,
      'Never pay for a job.',
      'To apply, tap the big button at the bottom.',
    ]);
});

test('offers no second application after a withdrawal', async ({ page, home, worker, openApp }) => {
  const job = await createJobAt(home, 1);
  await applyToJob(worker, job.id);
  await openApp({ worker });
  await openJob(page, job.title);

  await getButton(page, 'Withdraw application').click();
  await getSheetButton(page, 'Yes, withdraw').click();

  await expect(getVisibleText(page, 'Withdrawn')).toBeVisible();
  await expect(getButton(page, 'Apply')).toHaveCount(0);
});

test('offers the replies instead of Apply to an invited worker', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  const job = await createJobAt(home, 1);
  await inviteWorker(worker, job.id);
  await openApp({ worker });

  await openJob(page, job.title);

  await expect(getButton(page, 'Accept')).toBeVisible();
  await expect(getButton(page, 'Apply')).toHaveCount(0);
});

test('totals the agreed wage after the job is edited', async ({ page, home, worker, openApp }) => {
  const job = await createJobAt(home, 1, { dailyWage: 950, durationDays: 6 });
  await setApplicationStatus((await applyToJob(worker, job.id)).id, 'hired');
  await updateJob(job.id, { dailyWage: 600 });
  await openApp({ worker });

  await openJob(page, job.title);

  await expect(page.getByText('₹5,700 for 6 days')).toBeVisible();
});

test.describe('a job that changed after the list loaded', () => {
  test.beforeEach(({ page }) => page.clock.install());

  test('shows as closed', async ({ page, home, worker, openApp }) => {
    const job = await createJobAt(home, 1);
    await openApp({ worker });
    await page.getByText(job.title).waitFor();
    await updateJob(job.id, { status: 'filled' });
    await expireCachedJobs(page);

    await openJob(page, job.title);

    await expect(page.getByText('The employer is not taking more workers.')).toBeVisible();
    await expect(getButton(page, 'Apply')).toHaveCount(0);
  });

  test('shows as removed', async ({ page, home, worker, openApp }) => {
    const job = await createJobAt(home, 1);
    await openApp({ worker });
    await page.getByText(job.title).waitFor();
    await removeJob(job.id);
    await expireCachedJobs(page);

    await page.getByText(job.title).click();
    await getButton(page, 'Find jobs').click();

    await expect(page.getByText('No jobs near you yet')).toBeVisible();
  });
});
