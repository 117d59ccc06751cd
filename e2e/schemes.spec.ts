import { overrideResponse } from './support/account';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { readDeviceStorage } from './support/network';

test('acceptance 9: e-Shram opens a .gov.in address under the notice', async ({
  page,
  t,
  worker,
  openApp,
  openTab,
}) => {
  // A 204 response keeps the request off the network and the app on screen.
  await page.route('https://**', (route) => route.fulfill({ status: 204 }));
  await openApp({ worker });
  await openTab('Schemes');
  await expect(page.getByText(t('schemes.noticeTitle'))).toBeInViewport();

  const request = page.waitForRequest((candidate) => candidate.isNavigationRequest());
  await page
    .getByTestId('scheme-e_shram')
    .getByRole('button', { name: t('schemes.openSite') })
    .click();

  expect((await request).url()).toBe('https://eshram.gov.in/');
});

test('all 11 schemes are listed with hints from the profile', async ({
  page,
  t,
  worker,
  openApp,
  openTab,
}) => {
  await page.setViewportSize({ width: 360, height: 5000 });
  await openApp({ worker });
  await openTab('Schemes');

  await expect(page.getByTestId(/^scheme-/)).toHaveCount(11);
  await expect(page.getByTestId('scheme-labour_card')).toContainText(t('trades.mason'));
  await expect(page.getByTestId('scheme-pm_sym')).toContainText(t('schemes.wageAboveLimit'));
});

test('an address outside .gov.in and .nic.in has no button', async ({
  page,
  t,
  worker,
  openApp,
  openTab,
}) => {
  const scheme = {
    id: 'e_shram',
    officialUrl: 'https://gov.in.example.com/',
    hintRule: 'everyone',
    mayQualify: true,
  };
  await overrideResponse(page, '/schemes', { items: [scheme] });
  await openApp({ worker });
  await openTab('Schemes');

  await expect(page.getByTestId('scheme-e_shram')).toBeVisible();
  await expect(page.getByRole('button', { name: t('schemes.openSite') })).toHaveCount(0);
});

test('schemes open after an offline start, without an earlier visit', async ({
  page,
  worker,
  openApp,
  openTab,
}) => {
  await openApp({ worker });
  await expect.poll(() => readDeviceStorage(page)).toContain('eshram.gov.in');
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();
  await openTab('Schemes');

  await expect(page.getByTestId('scheme-e_shram')).toBeVisible();
});
