import { generatePhone, signInByApi, type TestWorker } from './support/api';
import { expect, test } from './support/fixtures';
import {
  chooseDeviceLocation,
  completeSetup,
  continueToStep,
  fillSetupSteps,
  getButton,
  getField,
  getProfile,
  signIn,
} from './support/onboarding';

test('a new number signs up, sees the bonus and lands on Jobs', async ({
  page,
  t,
  home,
  openApp,
}) => {
  await openApp();
  await signIn(page, t, generatePhone());
  await completeSetup(page, t, home);

  await expect(page.getByRole('dialog')).toContainText('₹500');
  await getButton(page, t('onboarding.welcome.seeJobs')).click();
  await expect(
    page.getByRole('tab', { name: t('navigation.tabs.Jobs'), selected: true }),
  ).toBeVisible();
});

test('a number that had the bonus before is not promised another', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  await worker.api.DELETE('/account');
  await openApp({ worker: await signInByApi(worker.phone) });
  await completeSetup(page, t, home);
  await expect(page.getByRole('dialog')).not.toContainText('₹');
});

test.describe('with a verified number', () => {
  let newcomer: TestWorker;

  test.beforeEach(async ({ openApp }) => {
    newcomer = await signInByApi();
    await openApp({ worker: newcomer });
  });

  test('saves every answer, with a typed locality', async ({ page, t }) => {
    await getField(page, t('onboarding.fields.name')).fill(' सीता  देवी ');
    await continueToStep(page, t, 'Trade');
    await page.getByRole('radio', { name: t('trades.other') }).click();
    await getField(page, t('onboarding.fields.tradeOther')).fill('Cook');
    await continueToStep(page, t, 'Experience');
    await page.getByRole('radio', { name: t('onboarding.fields.experienceNone') }).click();
    await getField(page, t('onboarding.fields.wage')).fill('७२५');
    await getButton(page, t('common.increase', { label: t('onboarding.fields.wage') })).click();
    await continueToStep(page, t, 'Location');
    await getField(page, t('onboarding.location.search')).fill('पटना');
    await page.getByRole('button', { name: /Bihar/ }).first().click();
    await getField(page, t('onboarding.location.label')).fill('Kankarbagh');
    await getButton(page, t('onboarding.setup.submit')).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    expect(await getProfile(newcomer)).toMatchObject({
      name: 'सीता देवी',
      trade: 'other',
      tradeOther: 'Cook',
      experienceYears: 0,
      expectedWage: 775,
      locality: 'Kankarbagh',
      lat: expect.closeTo(25.6, 0),
    });
  });

  test('a step does not continue without its answer', async ({ page, t }) => {
    await getButton(page, t('common.continue')).click();
    await expect(page.getByRole('alert')).toContainText(t('onboarding.fields.nameRequired'));
  });

  test('a wage outside the range names the range', async ({ page, t }) => {
    await fillSetupSteps(page, t);
    await getButton(page, t('common.back')).click();
    await getField(page, t('onboarding.fields.wage')).fill('50');
    await expect(page.getByRole('alert')).toContainText('₹100 to ₹5,000');
  });

  test('resumes at the same step with its answers after a kill', async ({ page, t }) => {
    await fillSetupSteps(page, t, 'Ramesh');

    await page.reload();

    for (const step of ['Location', 'Experience', 'Trade'] as const) {
      await expect(
        page.getByRole('heading', { name: t(`onboarding.setup.${step}.title`) }),
      ).toBeVisible();
      await getButton(page, t('common.back')).click();
    }
    await expect(getField(page, t('onboarding.fields.name'))).toHaveValue('Ramesh');
  });

  test('the draft holds no Aadhaar number', async ({ page, t }) => {
    await fillSetupSteps(page, t, 'Ramesh 9999 4105 7058');
    const storage = await page.evaluate(() => JSON.stringify(localStorage));
    expect(storage).toContain('Ramesh');
    expect(storage).not.toContain('9999 4105');
  });

  test('the next user does not see the draft', async ({ page, t }) => {
    await getField(page, t('onboarding.fields.name')).fill('Ramesh');
    await getButton(page, t('onboarding.code.useAnotherNumber')).click();
    await getButton(page, t('onboarding.setup.signOut')).click();

    await signIn(page, t, generatePhone());

    await expect(getField(page, t('onboarding.fields.name'))).toHaveValue('');
  });

  test('a search with no match suggests the PIN code', async ({ page, t }) => {
    await fillSetupSteps(page, t);
    await getField(page, t('onboarding.location.search')).fill('Qqxxzz');
    await expect(page.getByText(t('onboarding.location.noMatchName'))).toBeVisible();
  });

  test('a save without internet keeps the answers and is retried from the toast', async ({
    page,
    t,
    home,
  }) => {
    await fillSetupSteps(page, t, 'Ramesh');
    await chooseDeviceLocation(page, t, home);
    await page.route('**/profile', (route) => route.abort(), { times: 1 });
    await getButton(page, t('onboarding.setup.submit')).click();
    await expect(page.getByTestId('toast')).toContainText(t('errors.offline'));

    await page.getByTestId('toast').getByRole('button').click();

    await expect(page.getByRole('dialog')).toContainText('Ramesh');
  });

  test('a wrong invite code does not block setup and is reported', async ({ page, t, home }) => {
    await fillSetupSteps(page, t);
    await chooseDeviceLocation(page, t, home);
    await page.getByRole('button', { name: t('onboarding.setup.addInviteCode') }).click();
    await getField(page, t('onboarding.setup.inviteCode')).fill('WRONG');
    await getButton(page, t('onboarding.setup.submit')).click();
    await expect(page.getByRole('dialog')).toContainText(t('onboarding.welcome.codeNotApplied'));
  });
});

for (const [source, prefix] of [
  ['an invite link', '/invite/'],
  ['the install referrer', '/?referrer=invite%3D'],
]) {
  test(`the code of ${source} survives a cold start and sign-in`, async ({
    page,
    t,
    home,
    worker,
    openApp,
  }) => {
    await openApp({ path: prefix + (await getProfile(worker)).inviteCode });
    await expect(page.getByText(t('onboarding.signIn.invited'))).toBeVisible();

    await openApp();
    await signIn(page, t, generatePhone());
    await completeSetup(page, t, home);

    await expect(page.getByRole('dialog')).toContainText(t('onboarding.welcome.codeApplied'));
  });
}
