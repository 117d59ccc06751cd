import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Position } from '../../src/services/types';
import { getSmsCode, type TestWorker } from './api';
import { runSql } from './database';

export async function getProfile(worker: TestWorker) {
  return (await worker.api.GET('/profile')).data!;
}

export async function markVerified(worker: TestWorker) {
  await runSql(
    `UPDATE worker_profiles SET aadhaar_verified = true, aadhaar_last4 = '7058', verified_at = now()
     WHERE user_id = $1`,
    [worker.userId],
  );
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Goes from Sign-in to the code screen. */
export async function requestCode(page: Page, t: TFunction, phone: string) {
  await getField(page, t('onboarding.signIn.phone')).fill(phone);
  await getButton(page, t('onboarding.signIn.submit')).click();
  await expect(getField(page, t('onboarding.code.label'))).toBeAttached();
}

/** Goes from Sign-in through the code screen. */
export async function signIn(page: Page, t: TFunction, phone: string) {
  await requestCode(page, t, phone);
  await getField(page, t('onboarding.code.label')).fill(await getSmsCode(phone));
}

/** Taps Continue and waits for the setup step that follows. */
export async function continueToStep(
  page: Page,
  t: TFunction,
  step: 'Trade' | 'Experience' | 'Location',
) {
  await getButton(page, t('common.continue')).click();
  await expect(
    page.getByRole('heading', { name: t(`onboarding.setup.${step}.title`) }),
  ).toBeVisible();
}

/** Goes from the first step of setup to the last, as a mason. */
export async function fillSetupSteps(page: Page, t: TFunction, name = 'Sample Worker') {
  await getField(page, t('onboarding.fields.name')).fill(name);
  await continueToStep(page, t, 'Trade');
  await page.getByRole('radio', { name: t('trades.mason'), exact: true }).click();
  await continueToStep(page, t, 'Experience');
  await continueToStep(page, t, 'Location');
}

export async function chooseDeviceLocation(page: Page, t: TFunction, position: Position) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: position.lat, longitude: position.lng });
  await page.getByRole('button', { name: t('onboarding.location.useDevice') }).click();
  await expect(getField(page, t('onboarding.location.label'))).toBeVisible();
}

/** Goes from the first step of setup to the welcome sheet. */
export async function completeSetup(page: Page, t: TFunction, home: Position, name?: string) {
  await fillSetupSteps(page, t, name);
  await chooseDeviceLocation(page, t, home);
  await getButton(page, t('onboarding.setup.submit')).click();
  await expect(getButton(page, t('onboarding.welcome.seeJobs'))).toBeVisible();
}

/** Goes from Sign-in to Jobs with a number that has no account. */
export async function signUp(
  page: Page,
  t: TFunction,
  phone: string,
  home: Position,
  name?: string,
) {
  await signIn(page, t, phone);
  await completeSetup(page, t, home, name);
  await getButton(page, t('onboarding.welcome.seeJobs')).click();
}
