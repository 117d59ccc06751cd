import { applyToJob, inviteWorker, setApplicationStatus } from './support/api';
import { expect, test } from './support/fixtures';
import { createJobAt, updateJob } from './support/jobs';
import { getButton } from './support/onboarding';

// The jobs are not in the worker's trade, so they raise no job alert.
const PAINTER_JOB = { trade: 'painter' } as const;

test('a notification is new for one visit to the list', async ({ page, home, worker, openApp }) => {
  await inviteWorker(worker, (await createJobAt(home, 2, PAINTER_JOB)).id);
  await openApp({ worker });
  const row = page.getByRole('button', { name: 'You are invited to a job' });

  await getButton(page, 'Notifications, 1 new').click();
  await expect(row.getByText('New', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications').click();

  await expect(row).toBeVisible();
  await expect(row.getByText('New', { exact: true })).toHaveCount(0);
});

test('an invitation notification opens Invitations', async ({ page, home, worker, openApp }) => {
  await inviteWorker(worker, (await createJobAt(home, 2, PAINTER_JOB)).id);
  await openApp({ worker });
  await getButton(page, 'Notifications, 1 new').click();

  await page.getByRole('button', { name: 'You are invited to a job' }).click();

  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('a cancellation notification opens the job', async ({ page, home, worker, openApp }) => {
  const job = await createJobAt(home, 2, PAINTER_JOB);
  await setApplicationStatus((await applyToJob(worker, job.id)).id, 'hired');
  await updateJob(job.id, { status: 'closed' });
  await openApp({ worker });
  await getButton(page, 'Notifications, 2 new').click();

  await page.getByRole('button', { name: 'Your job was cancelled' }).click();

  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
  await expect(page.getByText('This job was cancelled')).toBeVisible();
});
