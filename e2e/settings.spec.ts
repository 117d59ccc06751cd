import { openProfileItem } from './support/account';
import { createJob } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getSheetButton } from './support/jobs';
import { getField } from './support/onboarding';

test.describe('Settings', () => {
  test.beforeEach(async ({ page, t, worker, openApp }) => {
    await openApp({ worker });
    await openProfileItem(page, t, t('settings.title'));
  });

  test('both switches are saved on the server', async ({ page, t, worker }) => {
    await page.getByRole('switch', { name: t('settings.pauseInvitations') }).click();
    await page.getByRole('switch', { name: t('settings.jobAlerts') }).click();

    await expect
      .poll(async () => (await worker.api.GET('/settings')).data)
      .toMatchObject({ invitationsPaused: true, jobAlertsEnabled: false });
  });

  test('a switch that could not be saved moves back', async ({ page, t }) => {
    const pauseSwitch = page.getByRole('switch', { name: t('settings.pauseInvitations') });
    await pauseSwitch.waitFor();
    await page.route(`${API_URL}/settings`, (route) => route.abort());

    await pauseSwitch.click();

    await expect(page.getByText(t('errors.offline'))).toBeVisible();
    await expect(pauseSwitch).not.toBeChecked();
  });

  test('a new language applies at once and reaches the server', async ({ page, t, worker }) => {
    await page.getByRole('radio', { name: t('common.languageName', { lng: 'hi' }) }).click();

    await expect(
      page.getByRole('heading', { name: t('settings.title', { lng: 'hi' }) }),
    ).toBeVisible();
    await expect.poll(async () => (await worker.api.GET('/settings')).data?.language).toBe('hi');
  });

  test('About credits both locality sources', async ({ page, t }) => {
    await page.getByRole('button', { name: t('settings.about.title') }).click();

    await expect(page.getByText('CC BY 4.0')).toBeVisible();
    await expect(page.getByText('Government Open Data License')).toBeVisible();
  });
});

test('signing out opens Sign-in and ends the session', async ({ page, t, worker, openApp }) => {
  await openApp({ worker });
  await openProfileItem(page, t, t('profile.signOut.label'));

  await getSheetButton(page, t('profile.signOut.label')).click();

  await expect(getField(page, t('onboarding.signIn.phone'))).toBeVisible();
  await expect(() =>
    expect(worker.api.GET('/profile')).rejects.toThrow('session_expired'),
  ).toPass();
});

test('signing out warns about an unsent application', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  await createJob(home);
  await page.route('**/apply', (route) => route.abort());
  await openApp({ worker });
  await page.getByRole('button', { name: new RegExp(`^${t('jobs.apply')}`) }).click();
  await expect(page.getByText(t('offline.queued'))).toBeVisible();

  await openProfileItem(page, t, t('profile.signOut.label'));

  await expect(page.getByText(t('profile.signOut.unsent', { count: 1 }))).toBeVisible();
});
