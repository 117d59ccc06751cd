import { confirmDeletion, openProfileItem, overrideResponse } from '../support/account';
import { createJob, createWorker } from '../support/api';
import { expect, test } from '../support/fixtures';
import { interceptApi } from '../support/network';
import { getButton } from '../support/onboarding';
import { capture, captureWhole } from './capture';
import { holdRequests } from './holdRequests';

const TABS = ['Wallet', 'Schemes', 'Profile'] as const;
const TAB_PATHS = ['/wallet', '/schemes', '/profile', '/settings', '/service-info'];

test('wallet', async ({ page, t, home, worker, openApp, openTab }) => {
  const { data } = await worker.api.GET('/wallet');
  await createWorker({ ...home, referralCode: data!.inviteCode });
  const inviteUrl = `https://rozkaam.example/invite/${data!.inviteCode}`;
  await overrideResponse(page, '/wallet', { inviteUrl });
  await openApp({ worker });
  await openTab('Wallet');
  await expect(page.getByTestId('wallet-balance')).toBeVisible();
  await capture(page, 'wallet');
  await captureWhole(page, 'wallet-whole');

  await overrideResponse(page, '/wallet', {
    inviteUrl,
    balance: 0,
    transactions: [],
    referralCount: 0,
  });
  await overrideResponse(page, '/service-info', { referralRewardRupees: 0 });
  await page.reload();
  await openTab('Wallet');
  await expect(page.getByText(t('wallet.emptyTitle'))).toBeVisible();
  await captureWhole(page, 'wallet-empty');
});

test('schemes', async ({ page, worker, openApp, openTab }) => {
  await openApp({ worker });
  await openTab('Schemes');
  await expect(page.getByTestId('scheme-e_shram')).toBeVisible();
  await capture(page, 'schemes');

  await page.setViewportSize({ ...page.viewportSize()!, height: 4600 });
  await expect(page.getByTestId(/^scheme-/)).toHaveCount(11);
  await capture(page, 'schemes-all');
});

test('loading and failed tabs', async ({ page, t, worker, openApp, openTab }) => {
  const failRequests = await holdRequests(page, TAB_PATHS);
  await openApp({ worker });
  for (const tab of TABS) {
    await openTab(tab);
    await capture(page, `${tab.toLowerCase()}-loading`);
  }

  failRequests();
  for (const tab of TABS) {
    await openTab(tab);
    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await capture(page, `${tab.toLowerCase()}-error`);
  }
  await page.getByRole('button', { name: t('settings.title') }).click();
  await captureWhole(page, 'settings-error');
});

test('offline without saved data', async ({ page, t, worker, openApp }) => {
  const network = await interceptApi(page);
  network.state = 'offline';
  await openApp({ worker });
  await expect(page.getByText(t('errors.offline')).first()).toBeVisible();
  await captureWhole(page, 'offline-without-data');
});

test('profile and sign-out', async ({ page, t, home, openApp, openTab }) => {
  await createJob(home);
  await page.route('**/apply', (route) => route.abort());
  await openApp({
    worker: await createWorker({ ...home, name: 'Sample Worker With A Very Long Family Name' }),
  });
  await openTab('Profile');
  await expect(getButton(page, t('profile.edit'))).toBeVisible();
  await captureWhole(page, 'profile-long-name');

  await openProfileItem(page, t, t('profile.signOut.label'));
  await capture(page, 'profile-sign-out');
  await getButton(page, t('common.notNow')).click();

  await openTab('Jobs');
  await page.getByRole('button', { name: new RegExp(`^${t('jobs.apply')}`) }).click();
  await openProfileItem(page, t, t('profile.signOut.label'));
  await capture(page, 'profile-sign-out-unsent');
});

test('settings, privacy and about', async ({ page, t, worker, openApp }) => {
  await openApp({ worker });
  await openProfileItem(page, t, t('settings.title'));
  await expect(page.getByRole('switch')).toHaveCount(2);
  await captureWhole(page, 'settings');

  await page.getByRole('button', { name: t('privacy.title') }).click();
  await captureWhole(page, 'settings-privacy');
  await getButton(page, t('common.back')).click();

  await page.getByRole('button', { name: t('settings.about.title') }).click();
  await captureWhole(page, 'settings-about');
});

test('delete account', async ({ page, t, worker, openApp }) => {
  await openApp({ worker });
  await openProfileItem(page, t, t('deletion.title'));
  await captureWhole(page, 'deletion');

  await confirmDeletion(page, t, 'DEL');
  await captureWhole(page, 'deletion-mismatch');

  await confirmDeletion(page, t);
  await expect(page.getByText(t('deletion.done'))).toBeVisible();
  await capture(page, 'deletion-done');
});
