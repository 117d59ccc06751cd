import { Client } from 'pg';

import { applyToJob, createJob, inviteWorker, partner } from './support/api';
import { runSql } from './support/database';
import { DATABASE_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { interceptApi, waitForCache, waitForEmptyOutbox } from './support/network';
import { getButton } from './support/onboarding';
import { listApplicationStatuses, queueApplication, QUEUED_LABEL } from './support/outbox';
import { getSecondServerPort, startServer } from './support/server';

test('an application made in airplane mode is created after reconnect', async ({
  page,
  context,
  home,
  worker,
  openApp,
  openTab,
}) => {
  await createJob(home);
  await openApp({ worker });
  await expect(page.getByTestId('job-card')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await queueApplication(page);
  await openTab('MyJobs');
  await expect(page.getByTestId('application-card')).toContainText(QUEUED_LABEL);
  expect(await listApplicationStatuses(worker)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText(QUEUED_LABEL)).toHaveCount(0);
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  await expect(page.getByTestId('application-card')).toContainText('Waiting for the employer');
  expect(await listApplicationStatuses(worker)).toEqual(['applied']);
});

test('a queued application survives two offline restarts', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  const job = await createJob(home);
  const network = await interceptApi(page);
  await openApp({ worker });
  await waitForCache(page, job.id);

  network.state = 'offline';
  await queueApplication(page);
  for (let restartCount = 0; restartCount < 2; restartCount++) {
    await page.reload();
    await expect(page.getByTestId('job-card')).toContainText(QUEUED_LABEL);
  }

  network.state = 'online';
  await waitForEmptyOutbox(page);
  await expect(getButton(page, 'Applied')).toBeVisible();
  expect(await listApplicationStatuses(worker)).toEqual(['applied']);
});

test('an application is created once when the server is killed mid-request', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  const job = await createJob(home);
  const port = getSecondServerPort();
  let server = await startServer(port);
  const lockHolder = new Client(DATABASE_URL);
  try {
    await openApp({ worker, apiUrl: server.url });
    // The row lock holds the request inside the server's transaction.
    await lockHolder.connect();
    await lockHolder.query('BEGIN');
    const { rows } = await lockHolder.query(
      'SELECT pg_backend_pid() AS pid FROM jobs WHERE id = $1 FOR UPDATE',
      [job.id],
    );
    await getButton(page, 'Apply').click();
    await expect
      .poll(() =>
        runSql('SELECT 1 FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))', [
          rows[0].pid,
        ]),
      )
      .not.toHaveLength(0);

    await server.kill();
    await lockHolder.query('ROLLBACK');
    await expect(page.getByTestId('job-card')).toContainText(QUEUED_LABEL);
    expect(await listApplicationStatuses(worker)).toEqual([]);

    server = await startServer(port);
    await waitForEmptyOutbox(page);
    await expect(getButton(page, 'Applied')).toBeVisible();
    expect(await listApplicationStatuses(worker)).toEqual(['applied']);
  } finally {
    await Promise.all([lockHolder.end(), server.kill()]);
  }
});

test('an application is created once when the app is killed before the response', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  await createJob(home);
  await page.route('**/apply', (route) => void route.fetch(), { times: 1 });
  await openApp({ worker });
  await getButton(page, 'Apply').click();
  await expect.poll(() => listApplicationStatuses(worker)).toEqual(['applied']);

  const replay = page.waitForResponse('**/apply');
  await page.reload();
  expect((await replay).status()).toBe(200);
  await waitForEmptyOutbox(page);
  expect(await listApplicationStatuses(worker)).toEqual(['applied']);
});

test("a captive portal's page does not count as delivery", async ({
  page,
  home,
  worker,
  openApp,
}) => {
  await createJob(home);
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/apply', (route) =>
    route.fulfill({ headers, body: '<h1>Recharge now</h1>' }),
  );
  await openApp({ worker });
  await queueApplication(page);

  await page.unroute('**/apply');
  await waitForEmptyOutbox(page);
  expect(await listApplicationStatuses(worker)).toEqual(['applied']);
});

test('a rejected application leaves a row with the cause until it is dismissed', async ({
  page,
  context,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const { id, title } = await createJob(home);
  await openApp({ worker });
  await expect(page.getByTestId('job-card')).toBeVisible();
  await context.setOffline(true);
  await queueApplication(page);
  await partner.PATCH('/partner/jobs/{id}', {
    params: { path: { id } },
    body: { status: 'filled' },
  });

  await context.setOffline(false);
  await expect(page.getByTestId('toast')).toContainText(
    'Application not sent. This job has closed.',
  );
  await page.reload();
  await expect(page.getByTestId('dropped-items')).toContainText(`${title} This job has closed.`);

  await getButton(page, 'Remove this message').click();
  await openTab('MyJobs');
  await expect(page.getByText('You have not applied yet')).toBeVisible();
  await expect(page.getByTestId('dropped-items')).toHaveCount(0);
});

test('a withdrawal made offline is sent after reconnect', async ({
  page,
  context,
  home,
  worker,
  openApp,
  openTab,
}) => {
  await applyToJob(worker, (await createJob(home)).id);
  await openApp({ worker });
  await openTab('MyJobs');
  await getButton(page, 'Withdraw').click();
  await context.setOffline(true);
  await getButton(page, 'Yes, withdraw').click();
  await expect(page.getByTestId('application-card')).toContainText(QUEUED_LABEL);

  await context.setOffline(false);
  await waitForEmptyOutbox(page);
  expect(await listApplicationStatuses(worker)).toEqual(['withdrawn']);
});

test('an invitation accepted offline shows the address after reconnect', async ({
  page,
  context,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const job = await createJob(home);
  await inviteWorker(worker, job.id);
  await openApp({ worker });
  await openTab('MyJobs');
  await page.getByRole('tab', { name: 'Invitations' }).click();
  await getButton(page, 'Accept').click();
  await context.setOffline(true);
  await getButton(page, 'Accept').last().click();
  await expect(page.getByTestId('invitation-card')).toContainText(QUEUED_LABEL);

  await context.setOffline(false);
  await expect(page.getByTestId('invitation-card')).toContainText(job.siteAddress!);
});

test('a report made offline is sent after reconnect', async ({
  page,
  context,
  home,
  worker,
  openApp,
}) => {
  const job = await createJob(home);
  await openApp({ worker });
  await page.getByText(job.title).click();
  await page.getByText('Report or block').click();
  await page.getByText('Report this job').click();
  await page.getByRole('radio', { name: 'Fake job' }).click();
  await context.setOffline(true);
  await getButton(page, 'Send report').click();
  await expect(page.getByText(QUEUED_LABEL)).toBeVisible();

  await context.setOffline(false);
  await waitForEmptyOutbox(page);
  const { data } = await worker.api.GET('/reports');
  expect(data!.items).toMatchObject([{ targetId: job.id, reason: 'fake_job' }]);
});
