import { defineConfig } from '@playwright/test';

import { findChromium, WEB_PORT, WEB_URL } from './e2e/support/environment';
import type { Options } from './e2e/support/fixtures';

const LANGUAGES = ['en', 'hi'] as const;
const SCREEN_VARIANTS = [
  { name: '360', viewport: { width: 360, height: 780 }, fontScale: 1 },
  { name: '320', viewport: { width: 320, height: 640 }, fontScale: 1 },
  { name: 'large', viewport: { width: 360, height: 780 }, fontScale: 2 },
];

export default defineConfig<Options>({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width: 360, height: 780 },
    hasTouch: true,
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['**/e2e/screenshots/**', '**/e2e/bench/**'] },
    { name: 'bench', testDir: 'e2e/bench' },
    ...LANGUAGES.flatMap((language) =>
      SCREEN_VARIANTS.map(({ name, viewport, fontScale }) => ({
        name: `${language}-${name}`,
        testDir: 'e2e/screenshots',
        use: { language, viewport, fontScale, deviceScaleFactor: 1.5 },
      })),
    ),
  ],
  webServer: {
    command: `npx expo start dev --no-dev --port ${WEB_PORT}`,
    url: `${WEB_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  },
});
