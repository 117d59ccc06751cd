import { confirmDeletion, openProfileItem } from './support/account';
import { getSmsCode } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { setUserStatus } from './support/jobs';
import { readDeviceStorage } from './support/network';
import { completeSetup, getButton, getField, signIn } from './support/onboarding';

test('acceptance 11: registering again gives an empty profile and no second bonus', async ({
  page,
  t,
  home,
  worker,
  openApp,
  openTab,
}) => {
  await openApp({ worker });
  await openProfileItem(page, t, t('deletion.title'));
  await confirmDeletion(page, t);
  await expect(page.getByText(t('deletion.done'))).toBeVisible();

  await signIn(page, t, worker.phone);
  await expect(getField(page, t('onboarding.fields.name'))).toHaveValue('');
  await completeSetup(page, t, home);
  await getButton(page, t('onboarding.welcome.seeJobs')).click();
  await openTab('Wallet');

  await expect(page.getByTestId('wallet-balance')).toContainText('₹0');
  await expect(page.getByTestId('wallet-transaction')).toHaveCount(0);
});

test('deletion erases the worker’s data from the phone', async ({ page, t, worker, openApp }) => {
  await openApp({ worker });
  await expect.poll(() => readDeviceStorage(page)).toContain(worker.phone);
  await openProfileItem(page, t, t('deletion.title'));

  await confirmDeletion(page, t, ' delete ');

  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(new RegExp(`${worker.userId}|${worker.phone}`));
});

test('another word deletes nothing', async ({ page, t, worker, openApp }) => {
  await openApp({ worker });
  await openProfileItem(page, t, t('deletion.title'));

  await confirmDeletion(page, t, 'DELET');

  await expect(page.getByText(t('deletion.mismatch', { word: 'DELETE' }))).toBeVisible();
  expect((await worker.api.GET('/profile')).response.ok).toBe(true);
});

test('without a connection the worker stays signed in and is told why', async ({
  page,
  t,
  worker,
  openApp,
}) => {
  await openApp({ worker });
  await openProfileItem(page, t, t('deletion.title'));
  await page.route(`${API_URL}/account`, (route) => route.abort());

  await confirmDeletion(page, t);

  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await expect(getButton(page, t('deletion.submit'))).toBeEnabled();
});

test('a suspended worker can delete the account', async ({ page, t, worker, openApp }) => {
  await setUserStatus(worker.userId, 'suspended');
  await openApp({ worker });
  await getButton(page, t('deletion.title')).click();

  await confirmDeletion(page, t);

  await expect(page.getByText(t('deletion.done'))).toBeVisible();
});

test('the public page deletes the account without the app', async ({ page, worker }) => {
  await page.goto(`${API_URL}/delete-account`);
  await getField(page, 'Mobile number').fill(worker.phone);
  await getButton(page, 'Send code').click();
  await page.getByRole('checkbox').check();
  await getField(page, '6-digit code').fill(await getSmsCode(worker.phone));

  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(worker.api.GET('/profile')).rejects.toThrow('session_expired');
});
