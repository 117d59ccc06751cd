import type * as Locales from '../../src/locales';

const nativePluralRules = Intl.PluralRules;

/** Loads the translations as Hermes does, with no Intl.PluralRules. */
function loadWithoutPluralRules() {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  return jest.requireActual<typeof Locales>('../../src/locales').i18n;
}

afterEach(() => Object.assign(Intl, { PluralRules: nativePluralRules }));

test.each([
  ['hi', ['0 रुपया', '1 रुपया', '2 रुपये']],
  ['en', ['0 rupees', '1 rupee', '2 rupees']],
])('%s picks the plural form of 0, 1 and 2 without Intl.PluralRules', (lng, expected) => {
  const i18n = loadWithoutPluralRules();
  expect([0, 1, 2].map((count) => i18n.t('common.spokenRupees', { count, lng }))).toEqual(expected);
});
