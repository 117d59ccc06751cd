import { createJob, moveNorth } from './support/api';
import { expect, test } from './support/fixtures';
import {
  markVerified,
  chooseDeviceLocation,
  getButton,
  getField,
  getProfile,
} from './support/onboarding';

test.describe('Edit profile', () => {
  test.beforeEach(async ({ page, t, home, worker, openApp, openTab }) => {
    await markVerified(worker);
    await Promise.all(
      Array.from({ length: 10 }, () => createJob({ ...home, trade: 'painter', dailyWage: 900 })),
    );
    await openApp({ worker });
    await openTab('Profile');
    await getButton(page, t('profile.edit')).click();
  });

  test('saves zero experience and returns to Profile', async ({ page, t, worker }) => {
    await page.getByRole('radio', { name: t('onboarding.fields.experienceNone') }).click();
    await getButton(page, t('common.save')).click();

    await expect(getButton(page, t('profile.edit'))).toBeVisible();
    expect(await getProfile(worker)).toMatchObject({ experienceYears: 0, aadhaarVerified: true });
  });

  test('shows the usual wage of the chosen trade', async ({ page, t }) => {
    await page.getByRole('button', { name: t('trades.mason') }).click();
    await page.getByRole('radio', { name: t('trades.painter') }).click();
    await expect(page.getByText(t('onboarding.fields.wageGuide', { wage: '₹900' }))).toBeVisible();
  });

  test('warns before a new name removes the badge', async ({ page, t, worker }) => {
    await getField(page, t('onboarding.fields.name')).fill('Another Name');
    await getButton(page, t('common.save')).click();
    await expect(page.getByRole('dialog')).toContainText(t('onboarding.edit.renameMessage'));

    await getButton(page, t('onboarding.edit.renameConfirm')).click();

    await expect
      .poll(() => getProfile(worker))
      .toMatchObject({ name: 'Another Name', aadhaarVerified: false });
  });

  test('asks before discarding a change', async ({ page, t, worker }) => {
    await getField(page, t('onboarding.fields.wage')).fill('990');
    await getButton(page, t('common.back')).click();
    await getButton(page, t('common.discard.confirm')).click();

    await expect(getButton(page, t('profile.edit'))).toBeVisible();
    expect((await getProfile(worker)).expectedWage).toBe(850);
  });

  test('says that saving needs internet and keeps what was typed', async ({ page, t, context }) => {
    await getField(page, t('onboarding.fields.wage')).fill('990');
    await context.setOffline(true);
    await getButton(page, t('common.save')).click();

    await expect(page.getByTestId('toast')).toContainText(t('errors.offline'));
    await expect(getField(page, t('onboarding.fields.wage'))).toHaveValue('₹990');
  });
});

test('changing the area from Jobs lists the jobs near the new home', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  const newHome = moveNorth(home, 40);
  await createJob({ ...newHome, title: 'Roof repair' });
  await openApp({ worker });

  await page.getByRole('button', { name: /Laxmi Nagar/ }).click();
  await chooseDeviceLocation(page, t, newHome);
  await getButton(page, t('common.save')).click();

  await expect(page.getByText('Roof repair')).toBeVisible();
});
