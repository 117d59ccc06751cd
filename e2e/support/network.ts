import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

/**
 * Puts a switch between the app and the API. Unlike `context.setOffline`, it leaves Metro
 * reachable, so `page.reload()` is an offline cold start. Call it before the app opens.
 */
export async function interceptApi(page: Page) {
  const network = { state: 'online' as 'online' | 'offline' | 'stalled' };
  await page.route(`${API_URL}/**`, async (route) => {
    if (network.state === 'online') await route.fallback();
    else if (network.state === 'offline') await route.abort('internetdisconnected');
  });
  await page.routeWebSocket(/\/live$/, (socket) =>
    network.state === 'online' ? socket.connectToServer() : socket.close(),
  );
  return network;
}

export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => Object.entries(localStorage).flat().join('\n'));
}

/** Waits for the throttled cache write that holds each of `texts`. */
export async function waitForCache(page: Page, ...texts: string[]) {
  for (const text of texts) await expect.poll(() => readDeviceStorage(page)).toContain(text);
}

export async function waitForEmptyOutbox(page: Page) {
  await expect.poll(() => readDeviceStorage(page), { timeout: 70_000 }).not.toContain('outbox/');
}

/** Resolves when the server confirms the next live connection. Call it before the app opens. */
export async function waitForLiveConnection(page: Page) {
  const socket = await page.waitForEvent('websocket', (candidate) =>
    candidate.url().endsWith('/live'),
  );
  await socket.waitForEvent('framereceived');
}
