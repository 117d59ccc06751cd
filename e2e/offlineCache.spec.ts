import {
  applyToJob,
  createEmployer,
  createJob,
  inviteWorker,
  setApplicationStatus,
} from './support/api';
import { expect, test } from './support/fixtures';
import { interceptApi, waitForCache } from './support/network';
import { getButton } from './support/onboarding';

test('every list and Job detail open after an offline cold start, visited or not', async ({
  page,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const hiredJob = await createJob({ ...home, title: 'Plaster work' });
  await setApplicationStatus((await applyToJob(worker, hiredJob.id)).id, 'hired');
  const invitedJob = await createJob({
    ...home,
    title: 'Kitchen tiles',
    description: 'Tiles are on site.',
  });
  await inviteWorker(worker, invitedJob.id);
  await worker.api.POST('/reports', {
    body: { targetType: 'job', targetId: invitedJob.id, reason: 'wrong_wage' },
  });
  const { id } = await createEmployer({ name: 'Blocked Builders' });
  await worker.api.PUT('/blocks/{id}', { params: { path: { id } } });

  const network = await interceptApi(page);
  await openApp({ worker });
  const resources = [
    'applications',
    'invitations',
    'notifications',
    'profile',
    'diary',
    'reports',
    'blocks',
    'wallet',
    'schemes',
    'settings',
  ];
  await waitForCache(page, ...resources.map((name) => `"queryKey":["${name}"`));
  network.state = 'offline';
  await page.reload();
  const goBack = () => getButton(page, 'Back').click();

  await expect(page.getByTestId('job-card')).toHaveCount(2);
  await page.getByTestId('job-card').getByText(invitedJob.title).click();
  await expect(page.getByText(invitedJob.description)).toBeVisible();
  await goBack();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page.getByText('You are hired')).toBeVisible();
  await goBack();

  await openTab('MyJobs');
  await expect(page.getByTestId('application-card')).toContainText(hiredJob.siteAddress!);
  await expect(getButton(page, 'Call')).toBeVisible();
  await page.getByRole('tab', { name: 'Invitations' }).click();
  await expect(page.getByTestId('invitation-card')).toContainText(invitedJob.title);

  await openTab('Wallet');
  await expect(page.getByTestId('wallet-balance')).toContainText('₹500');
  await openTab('Schemes');
  await expect(page.getByTestId('scheme-e_shram')).toBeAttached();

  await openTab('Profile');
  await expect(page.getByText('Sample Worker')).toBeVisible();
  await page.getByRole('button', { name: 'Work diary' }).click();
  await expect(page.getByTestId('total-due')).toBeVisible();
  await goBack();
  await page.getByRole('button', { name: 'My reports' }).click();
  await expect(page.getByTestId('report-card')).toContainText('Wrong wage');
  await goBack();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Blocked employers' }).click();
  await expect(page.getByText('Blocked Builders')).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
});

test('the banner gives the age of the cached list', async ({ page, home, worker, openApp }) => {
  const job = await createJob(home);
  const network = await interceptApi(page);
  await openApp({ worker });
  await waitForCache(page, job.id);

  network.state = 'offline';
  await page.clock.install({ time: Date.now() + 2.5 * 3_600_000 });
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toContainText(
    'No internet · Updated 2 hours ago',
  );
});

test('when requests time out, cached jobs show first and the retry toast recovers', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  const job = await createJob(home);
  const network = await interceptApi(page);
  await openApp({ worker });
  await waitForCache(page, job.id);

  network.state = 'stalled';
  await page.reload();
  await expect(page.getByTestId('job-card')).toBeVisible();
  await expect(page.getByTestId('toast')).toContainText('The internet is too slow');
  await expect(page.getByTestId('offline-banner')).toBeVisible();

  await createJob(home);

  network.state = 'online';
  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('job-card')).toHaveCount(2);
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

test('offline, a new filter is applied to the cached list', async ({
  page,
  context,
  home,
  worker,
  openApp,
}) => {
  await createJob({ ...home, title: 'Wall', trade: 'mason' });
  await createJob({ ...home, title: 'Ceiling', trade: 'painter' });
  await openApp({ worker });
  await expect(page.getByTestId('job-card')).toHaveCount(2);

  await context.setOffline(true);
  await page.getByRole('button', { name: 'All trades' }).click();
  await page.getByRole('radio', { name: 'Painter' }).click();
  await expect(page.getByTestId('job-card')).toHaveText([/Ceiling/]);
});
