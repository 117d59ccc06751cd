import { createEmployer, inviteWorker } from './support/api';
import { expect, test } from './support/fixtures';
import {
  chooseSafetyOption,
  createJobAt,
  getSheetButton,
  listReports,
  openBlockedEmployers,
  openInvitations,
  openJob,
  setUserStatus,
} from './support/jobs';
import { getButton, getField } from './support/onboarding';

const TEXT_LABEL = 'Tell us more (optional)';

test.describe('the report form', () => {
  test.beforeEach(async ({ page, t, home, worker, openApp }) => {
    const job = await createJobAt(home, 2);
    await openApp({ worker });
    await openJob(page, job.title);
    await chooseSafetyOption(page, t, 'job');
  });

  test('sends the reason and the text', async ({ page, worker }) => {
    await page.getByRole('radio', { name: 'Wrong wage' }).click();
    await getField(page, TEXT_LABEL).fill('They pay ₹600.');
    await getButton(page, 'Send report').click();

    await expect(page.getByText('Report sent')).toBeVisible();
    await expect
      .poll(() => listReports(worker))
      .toMatchObject([{ targetType: 'job', reason: 'wrong_wage', text: 'They pay ₹600.' }]);
  });

  test('requires a reason', async ({ page, worker }) => {
    await getButton(page, 'Send report').click();

    await expect(page.getByText('Choose what is wrong.')).toBeVisible();
    expect(await listReports(worker)).toEqual([]);
  });

  test('refuses 501 characters and keeps them', async ({ page }) => {
    await page.getByRole('radio', { name: 'Fake job' }).click();
    await getField(page, TEXT_LABEL).fill('क'.repeat(501));
    await getButton(page, 'Send report').click();

    await expect(page.getByText('Too long: 501 / 500')).toBeVisible();
    await expect(getField(page, TEXT_LABEL)).toHaveValue('क'.repeat(501));
  });

  test('counts an emoji as one character, as the server does', async ({ page, worker }) => {
    await page.getByRole('radio', { name: 'Fake job' }).click();
    await getField(page, TEXT_LABEL).fill('😡'.repeat(500));
    await getButton(page, 'Send report').click();

    await expect.poll(() => listReports(worker)).toMatchObject([{ text: '😡'.repeat(500) }]);
  });

  test('restores the draft when it is opened again', async ({ page, t }) => {
    await page.getByRole('radio', { name: 'Fake job' }).click();
    await getField(page, TEXT_LABEL).fill('There is no site at this address.');
    await getButton(page, 'Close').click();

    await chooseSafetyOption(page, t, 'job');

    await expect(getField(page, TEXT_LABEL)).toHaveValue('There is no site at this address.');
    await expect(page.getByRole('radio', { name: 'Fake job' })).toBeChecked();
  });

  test('is replaced by a notice while a report is open', async ({ page, t }) => {
    await page.getByRole('radio', { name: 'Fake job' }).click();
    await getButton(page, 'Send report').click();
    await getButton(page, 'Done').click();

    await chooseSafetyOption(page, t, 'job');

    await expect(page.getByText('You have already reported this')).toBeVisible();
  });

  test('offers to block the employer afterwards', async ({ page }) => {
    await page.getByRole('radio', { name: 'Fake job' }).click();
    await getButton(page, 'Send report').click();

    await getButton(page, 'Block this employer').click();
    await getSheetButton(page, 'Block').click();

    await expect(page.getByText('No jobs near you yet')).toBeVisible();
  });
});

test('reports the employer from an invitation', async ({ page, t, home, worker, openApp }) => {
  const job = await createJobAt(home, 2);
  await inviteWorker(worker, job.id);
  await openApp({ worker });
  await openInvitations(page, t);

  await chooseSafetyOption(page, t, 'user');
  await page.getByRole('radio', { name: 'Abusive behaviour' }).click();
  await getButton(page, 'Send report').click();

  await expect
    .poll(() => listReports(worker))
    .toMatchObject([{ targetType: 'user', targetId: job.employerId, reason: 'abusive' }]);
});

test('blocking hides the jobs of that employer only', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  const { id: employerId } = await createEmployer({ name: 'Verma Traders' });
  await createJobAt(home, 1, { title: 'Unload cement', employerId });
  await createJobAt(home, 2, { title: 'Unload bricks', employerId });
  await createJobAt(home, 3, { title: 'Shop wiring' });
  await openApp({ worker });
  await openJob(page, 'Unload cement');

  await chooseSafetyOption(page, t, 'block');
  await getSheetButton(page, 'Block').click();

  await expect(page.getByText('Verma Traders is blocked.').first()).toBeVisible();
  await expect(page.getByTestId('job-card')).toHaveText([/Shop wiring/]);
});

test('unblocking shows the jobs again', async ({ page, t, home, worker, openApp }) => {
  const job = await createJobAt(home, 1);
  await worker.api.PUT('/blocks/{id}', { params: { path: { id: job.employerId } } });
  await openApp({ worker });
  await openBlockedEmployers(page, t);

  await getButton(page, 'Unblock Sample Builders').click();

  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
  await expect(page.getByTestId('job-card')).toHaveCount(1);
});

test('a suspension replaces the open app with the notice and the support contact', async ({
  page,
  worker,
  openApp,
}) => {
  await openApp({ worker });
  await page.getByText('No jobs near you yet').waitFor();

  await setUserStatus(worker.userId, 'suspended');

  await expect(page.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call support' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('"Check again" returns a reinstated worker to Jobs', async ({ page, worker, openApp }) => {
  // A live update would end the suspension before the tap.
  await page.routeWebSocket(/\/live$/, () => {});
  await setUserStatus(worker.userId, 'suspended');
  await openApp({ worker });
  await getButton(page, 'Check again').click();
  await expect(page.getByTestId('toast')).toContainText('still suspended');

  await setUserStatus(worker.userId, 'active');
  await getButton(page, 'Check again').click();

  await expect(page.getByText('No jobs near you yet')).toBeVisible();
});

test('a suspended worker can sign out', async ({ page, t, worker, openApp }) => {
  await setUserStatus(worker.userId, 'suspended');
  await openApp({ worker });

  await getButton(page, 'Sign out').click();
  await getSheetButton(page, 'Sign out').click();

  await expect(getField(page, t('onboarding.signIn.phone'))).toBeVisible();
});
