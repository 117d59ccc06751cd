import {
  AADHAAR_NUMBERS,
  enterAadhaarCode,
  openProfileItem,
  overrideResponse,
  readAadhaarCodes,
  submitAadhaarNumber,
} from './support/account';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/onboarding';

test.describe('with a provider', () => {
  test.beforeEach(async ({ page, t, worker, openApp }) => {
    await openApp({ worker });
    await openProfileItem(page, t, t('profile.verify'));
  });

  test('acceptance 7: the correct code gives the badge and keeps only 4 digits', async ({
    page,
    t,
    worker,
  }) => {
    await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.valid);
    await enterAadhaarCode(page, t, (await readAadhaarCodes(page, t, worker)).code);
    await getButton(page, t('common.done')).click();

    await expect(page.getByRole('heading', { name: t('aadhaar.verified.title') })).toBeHidden();
    await expect(page.getByText('XXXX XXXX 8847')).toBeVisible();
    expect((await worker.api.GET('/profile')).data).toMatchObject({
      aadhaarVerified: true,
      aadhaarLast4: '8847',
    });
  });

  test('pasted digits of another script are grouped in fours', async ({ page, t }) => {
    const field = getField(page, t('aadhaar.number.label'));

    await field.fill('९९९९-७१६५८८४७');

    await expect(field).toHaveValue('9999 7165 8847');
  });

  test('a wrong check digit is refused on the phone', async ({ page, t }) => {
    await submitAadhaarNumber(page, t, '999971658848');

    await expect(page.getByText(t('aadhaar.number.invalid'))).toBeVisible();
  });

  test('consent is required', async ({ page, t }) => {
    await getField(page, t('aadhaar.number.label')).fill(AADHAAR_NUMBERS.valid);
    await getButton(page, t('aadhaar.number.submit')).click();

    await expect(page.getByText(t('aadhaar.number.consentRequired'))).toBeVisible();
  });

  test('three wrong codes show "Try again later", also after a restart', async ({
    page,
    t,
    worker,
  }) => {
    const lockedHeading = page.getByRole('heading', { name: t('aadhaar.locked.title') });
    await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.valid);
    const { wrongCode } = await readAadhaarCodes(page, t, worker);
    for (let attempt = 0; attempt < 3; attempt++) await enterAadhaarCode(page, t, wrongCode);
    await expect(lockedHeading).toBeVisible();

    await page.reload();
    await openProfileItem(page, t, t('profile.verify'));
    await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.valid);

    await expect(lockedHeading).toBeVisible();
  });

  test('a failed request keeps the typed number', async ({ page, t }) => {
    await page.route('**/aadhaar/start', (route) => route.abort());

    await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.valid);

    await expect(page.getByText(t('errors.offline'))).toBeVisible();
    await expect(getField(page, t('aadhaar.number.label'))).toHaveValue('9999 7165 8847');
  });

  test('another person’s Aadhaar leads to editing the name', async ({ page, t, worker }) => {
    await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.otherName);
    await enterAadhaarCode(page, t, (await readAadhaarCodes(page, t, worker)).code);

    await getButton(page, t('aadhaar.nameMismatch.action')).click();

    await expect(getField(page, t('onboarding.fields.name'))).toBeVisible();
  });
});

test('without a provider the screen does not ask for the number', async ({
  page,
  t,
  worker,
  openApp,
}) => {
  await overrideResponse(page, '/service-info', { aadhaarAvailable: false });
  await openApp({ worker });

  await openProfileItem(page, t, t('profile.verify'));

  await expect(page.getByRole('heading', { name: t('aadhaar.unavailable.title') })).toBeVisible();
  await expect(getField(page, t('aadhaar.number.label'))).toBeHidden();
});
