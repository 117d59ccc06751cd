import type { Page } from '@playwright/test';

import { generatePhone, getSmsCode } from '../support/api';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { capture } from './capture';

async function captureDocument(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...viewport, height });
  await capture(page, `page-${name}`);
  await page.setViewportSize(viewport);
}

async function submitText(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

async function submitCode(page: Page, code: string) {
  await page.getByRole('checkbox').check();
  await submitText(page, code);
}

test('invite and privacy pages', async ({ page, language }) => {
  const paths = {
    invite: '/invite/K7M2QX9D',
    'invite-incomplete': '/invite/K7M',
    privacy: '/privacy',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`${API_URL}${path}?lang=${language}`);
    await captureDocument(page, name);
  }
});

test('deletion pages', async ({ page, language, worker }) => {
  const formUrl = `${API_URL}/delete-account?lang=${language}`;
  await page.goto(formUrl);
  await captureDocument(page, 'deletion');
  await submitText(page, worker.phone);
  await submitCode(page, '12');
  await captureDocument(page, 'deletion-code-wrong');
  await submitCode(page, await getSmsCode(worker.phone));
  await captureDocument(page, 'deletion-done');

  const unregisteredPhone = generatePhone();
  await page.goto(formUrl);
  await submitText(page, unregisteredPhone);
  await submitCode(page, await getSmsCode(unregisteredPhone));
  await captureDocument(page, 'deletion-no-account');
});
