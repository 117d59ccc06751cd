import { createJob } from '../support/api';
import { expect, test } from '../support/fixtures';
import { markVerified, getButton, getField } from '../support/onboarding';
import { capture, captureWhole } from './capture';

test('edit profile', async ({ page, t, home, worker, openApp, openTab }) => {
  await markVerified(worker);
  await Promise.all(Array.from({ length: 10 }, () => createJob(home)));
  await openApp({ worker });

  await page.getByRole('button', { name: /Laxmi Nagar/ }).click();
  await expect(getField(page, t('onboarding.location.search'))).toBeVisible();
  await captureWhole(page, 'change-location');
  await getButton(page, t('common.back')).click();

  await openTab('Profile');
  await getButton(page, t('profile.edit')).click();
  await expect(page.getByText(t('onboarding.fields.wageGuide', { wage: '₹950' }))).toBeVisible();
  await captureWhole(page, 'edit-profile');

  await page.getByRole('button', { name: t('trades.mason') }).click();
  await capture(page, 'edit-profile-trade');
  await page.getByRole('radio', { name: t('trades.painter') }).click();

  await getField(page, t('onboarding.fields.name')).fill('Another Name');
  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'edit-profile-rename');
  await getButton(page, t('common.notNow')).click();

  await getButton(page, t('common.back')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'edit-profile-discard');
});
