import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TestWorker } from './api';
import { API_URL } from './environment';
import { getButton, getField } from './onboarding';

/** The numbers for which the dev server's provider behaves in each way. See docs/aadhaar.md. */
export const AADHAAR_NUMBERS = {
  valid: '999971658847',
  noMobile: '999900000028',
  echoingError: '999900000037',
  panic: '999900000044',
  otherName: '999900000059',
  expiredCode: '999900000063',
};

export async function openProfileItem(page: Page, t: TFunction, label: string) {
  await page.getByRole('tab', { name: t('navigation.tabs.Profile') }).click();
  await page.getByRole('button', { name: label }).click();
}

export async function submitAadhaarNumber(page: Page, t: TFunction, number: string) {
  await getField(page, t('aadhaar.number.label')).fill(number);
  await page.getByRole('checkbox').check();
  await getButton(page, t('aadhaar.number.submit')).click();
}

/** Waits for the code step, and returns the worker's code and an incorrect one. */
export async function readAadhaarCodes(page: Page, t: TFunction, worker: TestWorker) {
  await expect(page.getByRole('heading', { name: t('aadhaar.code.title') })).toBeVisible();
  const response = await fetch(`${API_URL}/dev/aadhaar?phone=${worker.phone}`);
  const { code } = (await response.json()) as { code: string };
  return { code, wrongCode: code === '000000' ? '000001' : '000000' };
}

export async function enterAadhaarCode(page: Page, t: TFunction, code: string) {
  const field = getField(page, t('onboarding.code.label'));
  await expect(field).toHaveValue('');
  await Promise.all([page.waitForResponse('**/aadhaar/confirm'), field.fill(code)]);
}

export async function confirmDeletion(page: Page, t: TFunction, typedText = 'DELETE') {
  await getField(page, t('deletion.label', { word: 'DELETE' })).fill(typedText);
  await getButton(page, t('deletion.submit')).click();
}

/** Replaces fields in every response of GET `path`. */
export async function overrideResponse(page: Page, path: string, fields: object) {
  await page.route(`${API_URL}${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
