import { createEmployer, generatePhone, getSmsCode, moderator } from './support/api';
import { runSql } from './support/database';
import { expect, test } from './support/fixtures';
import { getButton, getField, requestCode, signIn } from './support/onboarding';

function toDevanagari(digits: string): string {
  return digits.replace(/[0-9]/g, (digit) => '०१२३४५६७८९'[Number(digit)]);
}

test.beforeEach(({ openApp }) => openApp());

test('acceptance check 2: an employer’s number is refused and gets no profile', async ({
  page,
  t,
}) => {
  const phone = generatePhone();
  const employer = await createEmployer({ phone });

  await signIn(page, t, phone);

  await expect(page.getByText('This number is used in another app')).toBeVisible();
  expect(await runSql('SELECT 1 FROM worker_profiles WHERE user_id = $1', [employer.id])).toEqual(
    [],
  );
});

test('a returning worker goes straight to Jobs', async ({ page, t, worker }) => {
  await signIn(page, t, worker.phone);
  await expect(
    page.getByRole('tab', { name: t('navigation.tabs.Jobs'), selected: true }),
  ).toBeVisible();
});

test('a suspended worker is told whom to call', async ({ page, t, worker }) => {
  await moderator.PATCH('/moderation/users/{id}', {
    params: { path: { id: worker.userId } },
    body: { status: 'suspended' },
  });
  await signIn(page, t, worker.phone);
  await expect(page.getByRole('heading', { name: t('errors.account_suspended') })).toBeVisible();
  await expect(page.getByRole('button', { name: t('suspension.contact.call') })).toBeVisible();
});

test('a number that is not a mobile is refused with the cause', async ({ page, t }) => {
  await getField(page, t('onboarding.signIn.phone')).fill('2123456789');
  await getButton(page, t('onboarding.signIn.submit')).click();
  await expect(page.getByRole('alert')).toContainText(t('onboarding.signIn.problems.notMobile'));
});

test('a code pasted in Devanagari with a space makes one verify request', async ({ page, t }) => {
  const phone = generatePhone();
  const sentCodes: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/auth/otp/verify')) sentCodes.push(request.postDataJSON().code);
  });
  await requestCode(page, t, `+91 ${toDevanagari(phone)}`);
  const code = await getSmsCode(phone);

  await page.keyboard.insertText(toDevanagari(`${code.slice(0, 3)} ${code.slice(3)}`));

  await expect(page.getByRole('heading', { name: t('onboarding.setup.Name.title') })).toBeVisible();
  expect(sentCodes).toEqual([code]);
});

test('a wrong code can be corrected', async ({ page, t }) => {
  const phone = generatePhone();
  await requestCode(page, t, phone);
  const code = await getSmsCode(phone);

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(t('errors.invalid_code'));
  await page.keyboard.type(code);

  await expect(page.getByRole('heading', { name: t('onboarding.setup.Name.title') })).toBeVisible();
});

test('the code can be requested again after the countdown', async ({ page, t }) => {
  await page.clock.install();
  await requestCode(page, t, generatePhone());
  await expect(getButton(page, t('onboarding.code.resend'))).toBeHidden();

  await page.clock.fastForward(31_000);

  await expect(getButton(page, t('onboarding.code.resend'))).toBeVisible();
});

test('going back and sending again keeps the first code valid', async ({ page, t }) => {
  const phone = generatePhone();
  await requestCode(page, t, phone);
  await getButton(page, t('onboarding.code.changeNumber')).click();

  await signIn(page, t, phone);

  await expect(page.getByRole('heading', { name: t('onboarding.setup.Name.title') })).toBeVisible();
});

test('a rate limit says how long to wait', async ({ page, t }) => {
  await page.route('**/auth/otp/request', (route) =>
    route.fulfill({
      status: 429,
      json: { code: 'rate_limited', message: 'limit', retryAfterSeconds: 1500 },
    }),
  );
  await getField(page, t('onboarding.signIn.phone')).fill(generatePhone());
  await getButton(page, t('onboarding.signIn.submit')).click();
  await expect(page.getByRole('alert')).toContainText('Try again in 25 minutes.');
});

test('a request that times out is retried from the toast with the typed number', async ({
  page,
  t,
}) => {
  await page.clock.install();
  await page.route('**/auth/otp/request', () => page.clock.fastForward(10_000), { times: 1 });
  await getField(page, t('onboarding.signIn.phone')).fill('7000012345');
  await getButton(page, t('onboarding.signIn.submit')).click();
  await expect(page.getByTestId('toast')).toContainText(t('errors.timeout'));

  await page.getByTestId('toast').getByRole('button').click();

  await expect(page.getByText('+91 70000 12345')).toBeVisible();
});
