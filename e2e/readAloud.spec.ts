import { createJob, generatePhone, moveNorth, signInByApi } from './support/api';
import { expect, test } from './support/fixtures';
import { continueToStep, getButton, getField, requestCode } from './support/onboarding';
import { recordSpeech } from './support/speech';

test('the language screen is spoken in each language', async ({ page, openApp }) => {
  const speech = await recordSpeech(page);
  await openApp({ language: null });
  await getButton(page, 'बोलकर सुनाएँ').click();
  await expect
    .poll(speech.getSpokenTexts)
    .toEqual([
      'हिन्दी के लिए, अ वाला बटन दबाएँ। फिर सबसे नीचे का बटन दबाएँ।',
      'For English, tap the card with the letter A. Then tap the button at the bottom.',
    ]);
});

test('the code screen speaks neither the code nor the number', async ({ page, t, openApp }) => {
  const speech = await recordSpeech(page);
  await openApp();
  await requestCode(page, t, generatePhone());
  await page.keyboard.type('48213');
  await getButton(page, t('common.readAloud.start')).click();
  await expect
    .poll(speech.getSpokenTexts)
    .toEqual([
      'Enter the code\nfrom your SMS.',
      'Never tell this code to anyone, even an employer.',
    ]);
});

test('a phone with no voice for the language is told what to do', async ({ page, t, openApp }) => {
  await recordSpeech(page, { voiceLanguages: ['fr-FR'] });
  await openApp();
  await getButton(page, t('common.readAloud.start')).click();
  await expect(page.getByRole('dialog')).toContainText(t('common.readAloud.noVoiceMessage'));
});

test('a second tap stops reading', async ({ page, t, openApp }) => {
  const speech = await recordSpeech(page, { holdUtterances: true });
  await openApp();
  await getButton(page, t('common.readAloud.start')).click();
  await expect.poll(speech.getSpokenTexts).toHaveLength(1);

  await getButton(page, t('common.readAloud.stop')).click();

  await expect(getButton(page, t('common.readAloud.start'))).toBeVisible();
  expect(await speech.getSpokenTexts()).toEqual(['What is your mobile number?']);
});

test('leaving the screen stops reading', async ({ page, t, openApp }) => {
  const speech = await recordSpeech(page, { holdUtterances: true });
  await openApp({ worker: await signInByApi() });
  await getField(page, t('onboarding.fields.name')).fill('Ramesh');
  await getButton(page, t('common.readAloud.start')).click();
  await expect.poll(speech.getSpokenTexts).toHaveLength(1);

  await continueToStep(page, t, 'Trade');
  await speech.finishUtterance();

  expect(await speech.getSpokenTexts()).toEqual(['Step 1 of 4.']);
});

test('a list scrolls to the card that is being read and highlights it', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  for (let index = 1; index <= 8; index += 1) {
    await createJob({ ...moveNorth(home, index), dailyWage: 700 + index });
  }
  const speech = await recordSpeech(page, { holdUtterances: true });
  await openApp({ worker });
  await expect(page.getByText('₹701')).toBeVisible();

  await getButton(page, t('common.readAloud.start')).click();
  await expect(async () => {
    await speech.finishUtterance();
    expect((await speech.getSpokenTexts()).at(-1)).toContain('707 rupees');
  }).toPass({ intervals: [100] });

  const highlight = page.getByTestId('spoken-highlight');
  await expect(highlight).toBeInViewport({ ratio: 0.9 });
  await expect(highlight.locator('..')).toContainText('₹707');
});

test('the trade grid scrolls to the trade that is being read', async ({ page, t, openApp }) => {
  await page.setViewportSize({ width: 320, height: 560 });
  const speech = await recordSpeech(page, { holdUtterances: true });
  await openApp({ worker: await signInByApi() });
  await getField(page, t('onboarding.fields.name')).fill('Ramesh');
  await continueToStep(page, t, 'Trade');

  await getButton(page, t('common.readAloud.start')).click();
  await expect(async () => {
    await speech.finishUtterance();
    expect((await speech.getSpokenTexts()).at(-1)).toBe('Driver');
  }).toPass({ intervals: [100] });

  await expect(
    page.getByRole('radio', { name: 'Driver' }).getByTestId('spoken-highlight'),
  ).toBeInViewport({ ratio: 0.9 });
});
