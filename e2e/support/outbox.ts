import { expect, type Page } from '@playwright/test';

import type { TestWorker } from './api';
import { getButton } from './onboarding';

export const QUEUED_LABEL = 'Will send when online';

export async function listApplicationStatuses(worker: TestWorker) {
  const { data } = await worker.api.GET('/applications');
  return data!.items.map(({ status }) => status);
}

export async function queueApplication(page: Page) {
  await getButton(page, 'Apply').click();
  await expect(page.getByTestId('job-card')).toContainText(QUEUED_LABEL);
}
