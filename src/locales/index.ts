// Hermes has no Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../api/types';
import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES: readonly Language[] = ['hi', 'en'];
export const DEFAULT_LANGUAGE: Language = 'hi';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, and employers' text must not be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
