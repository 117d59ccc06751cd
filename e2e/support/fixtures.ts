import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SESSION_KEY } from '../../dev/standIns/browserSessionStorage';
import type { Language } from '../../src/api/types';
import { i18n } from '../../src/locales';
import type { TabParamList } from '../../src/navigation/types';
import type { Position } from '../../src/services/types';
import { createWorker, type TestWorker } from './api';
import { runSql } from './database';
import { API_URL } from './environment';
import { emulateFontScale } from './fontScale';

/** One home per parallel test process. No sample job or other home is within 100 km of each. */
const HOMES: Position[] = [
  { lat: 23.2547, lng: 77.4029 }, // Bhopal
  { lat: 26.2684, lng: 73.0059 }, // Jodhpur
  { lat: 21.2333, lng: 81.6333 }, // Raipur
  { lat: 20.2724, lng: 85.8338 }, // Bhubaneswar
];

export interface Options {
  language: Language;
  fontScale: number;
}

interface OpenAppOptions {
  /** Starts signed in. */
  worker?: TestWorker;
  /** Null starts as a first launch. */
  language?: Language | null;
  path?: string;
  apiUrl?: string;
}

interface Fixtures {
  /** A position with no open job within 100 km. */
  home: Position;
  /** A worker whose profile is at `home`. */
  worker: TestWorker;
  /** Translates into `language`. */
  t: TFunction;
  /** Opens the app. `page.reload()` is then a cold start that keeps the device's storage. */
  openApp(options?: OpenAppOptions): Promise<void>;
  openTab(name: keyof TabParamList): Promise<void>;
}

export const test = base.extend<Options & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  async home({}, provide, { parallelIndex }) {
    const home = HOMES[parallelIndex];
    await runSql(
      `UPDATE jobs SET status = 'closed'
       WHERE status = 'open' AND abs(lat - $1) < 1 AND abs(lng - $2) < 1`,
      [home.lat, home.lng],
    );
    await provide(home);
  },

  async worker({ home }, provide) {
    await provide(await createWorker(home));
  },

  async t({ language }, provide) {
    await provide(i18n.getFixedT(language));
  },

  async openApp({ page, language: defaultLanguage, fontScale }, provide) {
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await provide(async (options = {}) => {
      const { worker, language = defaultLanguage, path = '/', apiUrl = API_URL } = options;
      const entries = {
        ...(language && { language }),
        ...(worker && {
          [SESSION_KEY]: JSON.stringify(worker, ['userId', 'token', 'hasProfile']),
        }),
      };
      // Metro's status page has the app's origin and runs none of its code.
      await page.goto('/status');
      await page.evaluate((values) => void Object.assign(localStorage, values), entries);
      await page.goto(`${path}${path.includes('?') ? '&' : '?'}api=${apiUrl}`);
    });
  },

  async openTab({ page, t }, provide) {
    await provide((name) => {
      const label = new RegExp(`^${t(`navigation.tabs.${name}`)}(,|$)`);
      return page.getByRole('tab', { name: label }).click();
    });
  },
});

export { expect };
