import { createJob, generatePhone, moveNorth } from './support/api';
import { runSql } from './support/database';
import { expect, test } from './support/fixtures';
import { getButton, signIn, signUp } from './support/onboarding';

test.use({ language: 'hi' });

test('acceptance check 12: every tab is in Hindi after a restart', async ({
  page,
  t,
  worker,
  openApp,
  openTab,
}) => {
  await openApp({ language: null });
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await getButton(page, 'आगे बढ़ें').click();
  await signIn(page, t, worker.phone);
  await expect(page.getByRole('tablist')).toBeVisible();

  await page.reload();

  await expect(
    page.getByRole('tab', { name: t('navigation.tabs.Jobs'), selected: true }),
  ).toBeVisible();
  for (const tab of ['MyJobs', 'Wallet', 'Schemes', 'Profile'] as const) {
    await openTab(tab);
    await expect(page.getByRole('heading').first()).toHaveText(/^[\p{Script=Devanagari} ]+$/u);
  }
});

test('English chosen on first launch survives a restart', async ({ page, openApp }) => {
  await openApp({ language: null });
  await page.getByRole('radio', { name: 'English' }).click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Send code')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('the next user of the phone changes the language on Sign-in', async ({ page, t, openApp }) => {
  await openApp();
  await getButton(page, t('onboarding.language.change')).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('a Hindi user gets from first launch to an application typing only digits and a name', async ({
  page,
  t,
  home,
  openApp,
}) => {
  const job = await createJob(moveNorth(home, 2));
  await openApp({ language: null });
  await getButton(page, 'आगे बढ़ें').click();

  await signUp(page, t, generatePhone(), home, 'रमेश कुमार');
  await page.getByRole('button', { name: /^अर्ज़ी दें/ }).click();

  const findApplicants = () =>
    runSql(
      'SELECT name FROM applications JOIN worker_profiles ON user_id = worker_id WHERE job_id = $1',
      [job.id],
    );
  await expect.poll(findApplicants).toEqual([{ name: 'रमेश कुमार' }]);
});
