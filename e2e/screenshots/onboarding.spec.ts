import { createEmployer, generatePhone, getSmsCode, moderator, signInByApi } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  chooseDeviceLocation,
  continueToStep,
  getButton,
  getField,
  requestCode,
  signIn,
} from '../support/onboarding';
import { recordSpeech } from '../support/speech';
import { capture, captureWhole } from './capture';

test('language', async ({ page, t, openApp }) => {
  await recordSpeech(page, { voiceLanguages: ['fr-FR'] });
  await openApp({ language: null });
  await page.getByRole('radio', { name: t('common.languageName') }).click();
  await captureWhole(page, 'onboarding-language');

  await getButton(page, t('common.readAloud.start')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'onboarding-no-voice');
});

test('sign-in', async ({ page, t, openApp }) => {
  const phone = generatePhone();
  await openApp();
  await expect(getButton(page, t('onboarding.signIn.submit'))).toBeVisible();
  await captureWhole(page, 'onboarding-sign-in');

  await getField(page, t('onboarding.signIn.phone')).fill('21234 56789');
  await getButton(page, t('onboarding.signIn.submit')).click();
  await captureWhole(page, 'onboarding-sign-in-invalid');

  await page.route('**/auth/otp/request', (route) => route.abort(), { times: 1 });
  await getField(page, t('onboarding.signIn.phone')).fill(phone);
  await getButton(page, t('onboarding.signIn.submit')).click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await capture(page, 'onboarding-sign-in-offline');

  await requestCode(page, t, phone);
  await page.keyboard.type('482');
  await captureWhole(page, 'onboarding-code');

  await getField(page, t('onboarding.code.label')).fill(
    (await getSmsCode(phone)) === '000000' ? '111111' : '000000',
  );
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await captureWhole(page, 'onboarding-code-wrong');
});

test('refusals', async ({ page, t, worker, openApp }) => {
  const employerPhone = generatePhone();
  await createEmployer({ phone: employerPhone });
  await moderator.PATCH('/moderation/users/{id}', {
    params: { path: { id: worker.userId } },
    body: { status: 'suspended' },
  });
  await openApp();

  await signIn(page, t, employerPhone);
  await expect(page.getByText(t('errors.other_app'))).toBeVisible();
  await captureWhole(page, 'onboarding-other-app');

  await getButton(page, t('onboarding.code.useAnotherNumber')).click();
  await signIn(page, t, worker.phone);
  await expect(page.getByText(t('suspension.contact.call'))).toBeVisible();
  await captureWhole(page, 'onboarding-suspended');
});

test('profile setup', async ({ page, t, language, home, openApp }) => {
  await openApp({ worker: await signInByApi() });
  await getField(page, t('onboarding.fields.name')).fill(
    language === 'hi' ? 'सैंपल कामगार' : 'Sample Worker',
  );
  await captureWhole(page, 'setup-1-name');

  await continueToStep(page, t, 'Trade');
  await page.getByRole('radio', { name: t('trades.mason'), exact: true }).click();
  await captureWhole(page, 'setup-2-trade');

  await continueToStep(page, t, 'Experience');
  await captureWhole(page, 'setup-3-experience');

  await continueToStep(page, t, 'Location');
  await captureWhole(page, 'setup-4-location');

  await getField(page, t('onboarding.location.search')).fill('Aurangabad');
  await expect(page.getByText(/Bihar/).first()).toBeVisible();
  await captureWhole(page, 'setup-4-location-results');

  await getField(page, t('onboarding.location.search')).fill('Qqxxzz');
  await expect(page.getByText(t('onboarding.location.noMatchTitle'))).toBeVisible();
  await captureWhole(page, 'setup-4-location-no-match');

  await getField(page, t('onboarding.location.search')).clear();
  await page.getByRole('button', { name: t('onboarding.location.useDevice') }).click();
  await expect(
    page
      .getByText(t('onboarding.location.problems.denied'))
      .or(page.getByText(t('onboarding.location.problems.unavailable'))),
  ).toBeVisible();
  await captureWhole(page, 'setup-4-location-unavailable');

  await chooseDeviceLocation(page, t, home);
  await page.getByRole('button', { name: t('onboarding.setup.addInviteCode') }).click();
  await getField(page, t('onboarding.setup.inviteCode')).fill('K7M2QX9D');
  await captureWhole(page, 'setup-4-location-chosen');

  await getButton(page, t('onboarding.setup.submit')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'setup-5-welcome');
});
