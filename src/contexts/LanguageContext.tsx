import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../api/types';
import { DEFAULT_LANGUAGE, i18n, LANGUAGES } from '../locales';

const STORAGE_KEY = 'language';

interface LanguageState {
  /** The language on display. */
  language: Language;
  /** The saved choice, or null on first launch. */
  chosenLanguage: Language | null;
  /** Applies and saves the choice. If saving fails, it lasts until the app exits. */
  setLanguage(language: Language): Promise<void>;
}

const LanguageContext = createContext<LanguageState | null>(null);

function parseLanguage(value: string | null): Language | null {
  return LANGUAGES.find((language) => language === value) ?? null;
}

async function restoreLanguage(): Promise<Language | null> {
  const language = parseLanguage(await AsyncStorage.getItem(STORAGE_KEY).catch(() => null));
  await i18n.changeLanguage(language ?? DEFAULT_LANGUAGE);
  return language;
}

/** Renders children once the saved choice has been read. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>();
  const language = parseLanguage(useTranslation().i18n.language) ?? DEFAULT_LANGUAGE;

  useEffect(() => {
    void restoreLanguage().then(setChosenLanguage);
  }, []);

  const state = useMemo<LanguageState>(
    () => ({
      language,
      chosenLanguage: chosenLanguage ?? null,
      async setLanguage(choice) {
        await i18n.changeLanguage(choice);
        await AsyncStorage.setItem(STORAGE_KEY, choice).catch(() => undefined);
        setChosenLanguage(choice);
      },
    }),
    [language, chosenLanguage],
  );

  if (chosenLanguage === undefined) return null;
  return <LanguageContext value={state}>{children}</LanguageContext>;
}

export function useLanguage(): LanguageState {
  const state = useContext(LanguageContext);
  if (!state) throw new Error('useLanguage requires a LanguageProvider');
  return state;
}
