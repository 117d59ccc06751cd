import { createDiaryEntry, getDayButton, openDiary, openFirstEntry } from '../support/diary';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/onboarding';
import { capture, captureWhole } from './capture';

test('empty diary', async ({ page, t, worker, openApp }) => {
  await openApp({ worker });
  await openDiary(page, t);
  await expect(page.getByText(t('diary.empty.title'))).toBeVisible();
  await capture(page, 'diary-empty');

  await getButton(page, t('diary.addWork')).click();
  await captureWhole(page, 'diary-add-work');
});

test('diary with work', async ({ page, t, language, worker, openApp }) => {
  const isHindi = language === 'hi';
  await createDiaryEntry(worker, {
    title: '',
    employerName: '',
    trade: 'tiler',
    dailyWage: 1000,
    fullDays: [-62, -61, -60, -33, -32, -31, -30, -29],
    payments: [
      [-60, 3000],
      [-29, 5000],
    ],
  });
  await createDiaryEntry(worker, {
    ...(isHindi && { title: 'पलस्तर का काम', employerName: 'सैंपल बिल्डर्स' }),
    fullDays: [-6, -5, -3, -2],
    halfDays: [-4],
    payments: [
      [-5, 750],
      [-2, 1500],
    ],
  });
  await openApp({ worker });
  await openDiary(page, t);
  await expect(page.getByTestId('total-due')).toBeVisible();
  await captureWhole(page, 'diary-list');

  await openFirstEntry(page, t);
  await capture(page, 'diary-entry');
  await captureWhole(page, 'diary-entry-whole');

  await getButton(page, t('diary.entry.addPayment')).click();
  await capture(page, 'diary-payment');
  await getButton(page, t('common.save')).click();
  await capture(page, 'diary-payment-invalid');
  await page.getByRole('button', { name: t('diary.payment.date') }).click();
  await capture(page, 'diary-payment-date');
  await getDayButton(page, language).click();
  await getButton(page, t('common.back')).click();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await getDayButton(page, language).click();
  await expect(page.getByText(t('offline.queued')).last()).toBeVisible();
  await capture(page, 'diary-entry-offline');

  await getButton(page, t('diary.entry.edit')).click();
  await getButton(page, t('diary.form.delete')).click();
  await capture(page, 'diary-delete');
});
