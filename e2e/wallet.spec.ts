import { overrideResponse } from './support/account';
import { generatePhone, type TestWorker } from './support/api';
import { expect, test } from './support/fixtures';
import { getButton, signUp } from './support/onboarding';

async function getWallet(worker: TestWorker) {
  return (await worker.api.GET('/wallet')).data!;
}

test('acceptance 1: a new worker has ₹500 from one joining bonus', async ({
  page,
  t,
  home,
  openApp,
  openTab,
}) => {
  await openApp();
  await signUp(page, t, generatePhone(), home);
  await expect(
    page.getByRole('tab', { name: t('navigation.tabs.Jobs'), exact: true }),
  ).toHaveAttribute('aria-selected', 'true');

  await openTab('Wallet');

  await expect(page.getByTestId('wallet-balance')).toContainText('₹500');
  await expect(page.getByTestId('wallet-transaction')).toContainText([
    t('wallet.types.joining_bonus'),
  ]);
  await expect(page.getByTestId('wallet-transaction')).toHaveCount(1);
});

test('acceptance 8: a sign-up through the invite link raises the referral count', async ({
  page,
  t,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const { inviteUrl } = await getWallet(worker);
  await openApp({ path: new URL(inviteUrl).pathname });

  await signUp(page, t, generatePhone(), home);

  await openApp({ worker });
  await openTab('Wallet');
  await expect(page.getByText(t('wallet.invite.joined', { count: 1 }))).toBeVisible();
  await expect(page.getByTestId('wallet-balance')).toContainText('₹550');
});

test('Copy puts the invite link on the clipboard', async ({
  page,
  context,
  t,
  worker,
  openApp,
  openTab,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp({ worker });
  await openTab('Wallet');

  await getButton(page, t('wallet.invite.copy')).click();

  await expect(page.getByText(t('wallet.invite.copied'))).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    (await getWallet(worker)).inviteUrl,
  );
});

test('Share sends a message with the invite link', async ({
  page,
  t,
  worker,
  openApp,
  openTab,
}) => {
  await page.addInitScript(() => {
    navigator.share = async (data) => sessionStorage.setItem('shared', data?.text ?? '');
  });
  await openApp({ worker });
  await openTab('Wallet');

  await getButton(page, t('wallet.invite.share')).click();

  const { inviteUrl } = await getWallet(worker);
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('shared')))
    .toContain(inviteUrl);
});

test('no reward is promised when none is configured', async ({
  page,
  t,
  worker,
  openApp,
  openTab,
}) => {
  const reward = page.getByText(t('wallet.invite.reward', { amount: '₹50' }));
  await openApp({ worker });
  await openTab('Wallet');
  await expect(reward).toBeVisible();

  await overrideResponse(page, '/service-info', { referralRewardRupees: 0 });
  await page.reload();
  await openTab('Wallet');

  await expect(page.getByTestId('invite-link')).toBeVisible();
  await expect(page.getByText(t('wallet.invite.reward', { amount: '' }).trim())).toBeHidden();
});
