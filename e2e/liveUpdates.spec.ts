import { createJob, inviteWorker, type TestWorker } from './support/api';
import { runSql } from './support/database';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForCache, waitForLiveConnection } from './support/network';
import { getButton } from './support/onboarding';
import { getSecondServerPort, startServer } from './support/server';

async function listDeviceTokens({ userId }: TestWorker): Promise<string[]> {
  const rows = await runSql('SELECT token FROM device_tokens WHERE user_id = $1', [userId]);
  return rows.map(({ token }) => token);
}

test('an invitation made on one server appears in an app connected to another', async ({
  page,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const job = await createJob(home);
  const secondServer = await startServer(getSecondServerPort());
  try {
    await Promise.all([waitForLiveConnection(page), openApp({ worker, apiUrl: secondServer.url })]);
    await openTab('MyJobs');
    await page.getByRole('tab', { name: 'Invitations' }).click();
    await expect(page.getByText('No invitations yet')).toBeVisible();

    const startTime = Date.now();
    await inviteWorker(worker, job.id);
    await page.getByTestId('invitation-card').waitFor();
    console.log(`Invitation shown ${Date.now() - startTime} ms after the partner's request began`);
    await expect(page.getByTestId('invitation-card')).toContainText(job.title);
  } finally {
    await secondServer.kill();
  }
});

test('an invitation made while the server was down appears after its restart', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  const job = await createJob(home);
  const port = getSecondServerPort();
  let server = await startServer(port);
  try {
    await Promise.all([waitForLiveConnection(page), openApp({ worker, apiUrl: server.url })]);
    await waitForCache(page, '"queryKey":["invitations"');
    await server.kill();
    await inviteWorker(worker, job.id);

    server = await startServer(port);
    await expect(page.getByRole('tab', { name: 'My jobs, 1 new invitation' })).toBeVisible({
      timeout: 70_000,
    });
  } finally {
    await server.kill();
  }
});

test('an idle app makes no HTTP request in 30 minutes', async ({ page, home, worker, openApp }) => {
  await createJob(home);
  await page.clock.install();
  await Promise.all([waitForLiveConnection(page), openApp({ worker })]);
  await waitForCache(page, '"queryKey":["settings"', '"queryKey":["wageGuide"');

  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.clock.runFor('30:00');
  // A request that a timer started is reported before this one.
  await page.evaluate(() => fetch('/status'));
  expect(requestUrls.filter((url) => url.startsWith(API_URL))).toEqual([]);
});

test('the first application registers the device for push', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  await createJob(home);
  await openApp({ worker });
  await waitForCache(page, '"queryKey":["settings"');
  expect(await listDeviceTokens(worker)).toEqual([]);

  await getButton(page, 'Apply').click();
  await expect.poll(() => listDeviceTokens(worker)).toHaveLength(1);
});

test('a tapped invitation push opens Invitations from another screen', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  const job = await createJob(home);
  await openApp({ worker });
  await page.getByText(job.title).click();
  await inviteWorker(worker, job.id);
  await page.evaluate(
    (jobId) => globalThis.tapDevNotification({ type: 'invitation', jobId }),
    job.id,
  );
  await expect(page.getByTestId('invitation-card')).toBeVisible();
});

test('a tapped job alert opens that job', async ({ page, home, worker, openApp }) => {
  const job = await createJob(home);
  await openApp({ worker });
  await expect(page.getByTestId('job-card')).toBeVisible();
  await page.evaluate(
    (jobId) => globalThis.tapDevNotification({ type: 'job_alert', jobId }),
    job.id,
  );
  await expect(page.getByText(job.description)).toBeVisible();
});

test("sign-out removes the device's push token from the server", async ({
  page,
  home,
  worker,
  openApp,
  openTab,
}) => {
  await createJob(home);
  await openApp({ worker });
  await getButton(page, 'Apply').click();
  await expect.poll(() => listDeviceTokens(worker)).toHaveLength(1);

  await openTab('Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await getButton(page, 'Sign out').last().click();
  await expect.poll(() => listDeviceTokens(worker)).toEqual([]);
});
