import path from 'node:path';

import { test, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/environment';

const TRANSITION_MS = 400;
const MAX_SCROLL_HEIGHT = 2400;

async function waitForRendering(page: Page) {
  await page.waitForTimeout(TRANSITION_MS);
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map((image) => image.decode()),
    ]),
  );
}

/** Saves the visible screen as screenshots/<language>-<variant>/<name>.png. */
export async function capture(page: Page, name: string) {
  await waitForRendering(page);
  const variant = test.info().project.name;
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`) });
}

/** Saves a scrolling screen in a viewport that is tall enough for its content. */
export async function captureWhole(page: Page, name: string) {
  await waitForRendering(page);
  const viewport = page.viewportSize()!;
  const overflow = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const height = Math.min(viewport.height + overflow, MAX_SCROLL_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await capture(page, name);
  await page.setViewportSize(viewport);
}
