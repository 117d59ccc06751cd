import {
  AADHAAR_NUMBERS,
  enterAadhaarCode,
  openProfileItem,
  readAadhaarCodes,
  submitAadhaarNumber,
} from '../support/account';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/onboarding';
import { captureWhole } from './capture';

test.beforeEach(async ({ page, t, worker, openApp }) => {
  await openApp({ worker });
  await openProfileItem(page, t, t('profile.verify'));
});

test('number, code and badge', async ({ page, t, worker }) => {
  await captureWhole(page, 'aadhaar-number');
  await getButton(page, t('aadhaar.number.submit')).click();
  await captureWhole(page, 'aadhaar-number-invalid');

  await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.noMobile);
  await expect(page.getByText(t('errors.aadhaar_no_mobile'))).toBeVisible();
  await captureWhole(page, 'aadhaar-no-mobile');

  await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.valid);
  const { code, wrongCode } = await readAadhaarCodes(page, t, worker);
  await captureWhole(page, 'aadhaar-code');
  await enterAadhaarCode(page, t, wrongCode);
  await captureWhole(page, 'aadhaar-code-wrong');
  await enterAadhaarCode(page, t, code);
  await captureWhole(page, 'aadhaar-verified');

  await getButton(page, t('common.done')).click();
  await captureWhole(page, 'profile');
});

test('unavailable, expired and mismatched', async ({ page, t, worker }) => {
  await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.echoingError);
  await expect(page.getByText(t('aadhaar.unavailable.title'))).toBeVisible();
  await captureWhole(page, 'aadhaar-unavailable');
  await getButton(page, t('common.retry')).click();

  await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.expiredCode);
  await enterAadhaarCode(page, t, (await readAadhaarCodes(page, t, worker)).code);
  await captureWhole(page, 'aadhaar-code-expired');
  await getButton(page, t('common.back')).click();

  await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.otherName);
  await enterAadhaarCode(page, t, (await readAadhaarCodes(page, t, worker)).code);
  await captureWhole(page, 'aadhaar-name-mismatch');
});

test('locked', async ({ page, t, worker }) => {
  await submitAadhaarNumber(page, t, AADHAAR_NUMBERS.valid);
  const { wrongCode } = await readAadhaarCodes(page, t, worker);
  for (let attempt = 0; attempt < 3; attempt++) await enterAadhaarCode(page, t, wrongCode);
  await captureWhole(page, 'aadhaar-locked');
});
