import type { Page } from '@playwright/test';

import { createJob, createWorker } from './support/api';
import { expect, test } from './support/fixtures';
import {
  interceptApi,
  readDeviceStorage,
  waitForCache,
  waitForEmptyOutbox,
} from './support/network';
import { getButton, signIn } from './support/onboarding';
import { listApplicationStatuses, queueApplication } from './support/outbox';

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 action has not been sent yet')).toBeVisible();
  await getButton(page, 'Sign out').last().click();
}

test('on a shared phone, an unsent application waits for its own user', async ({
  page,
  home,
  t,
  openApp,
  openTab,
}) => {
  const first = await createWorker({ ...home, name: 'First Worker' });
  const second = await createWorker({ ...home, name: 'Second Worker' });
  await createJob(home);
  const network = await interceptApi(page);
  await openApp({ worker: first });
  await waitForCache(page, 'First Worker');
  network.state = 'offline';
  await queueApplication(page);
  await openTab('Profile');
  await signOut(page);
  await expect(getButton(page, t('onboarding.signIn.submit'))).toBeVisible();

  network.state = 'online';
  await page.reload();
  await signIn(page, t, second.phone);
  await expect(getButton(page, 'Apply')).toBeVisible();
  await openTab('MyJobs');
  await expect(page.getByText('You have not applied yet')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain('First Worker');
  expect(await listApplicationStatuses(first)).toEqual([]);

  await openApp({ worker: first });
  await waitForEmptyOutbox(page);
  expect(await listApplicationStatuses(first)).toEqual(['applied']);
  expect(await listApplicationStatuses(second)).toEqual([]);
});
