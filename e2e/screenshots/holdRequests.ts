import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';

/**
 * Holds every request for `paths` until the returned function is called, then fails each with
 * status 500. Call it before the app opens.
 */
export async function holdRequests(page: Page, paths: string[]) {
  // The app's request timeout would end a loading state before a slow machine captures it.
  await page.addInitScript(() => {
    AbortController.prototype.abort = () => {};
  });
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(
    (url) => url.origin === API_URL && paths.includes(url.pathname),
    async (route) => {
      await failure;
      await route.fulfill({ status: 500, json: { code: 'internal', message: '' } });
    },
  );
  return failRequests;
}
