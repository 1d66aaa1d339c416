import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { applyDateLocale } from './dateLocale';
import { type Language, LANGUAGES } from './languages';
import type en from './locales/en.json';

export type { Language };
export type TranslationKey = ParseKeys;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export function getDeviceLanguage(): Language {
  const matches = getLocales().flatMap(({ languageCode }) =>
    LANGUAGE_CODES.filter((language) => LANGUAGES[language].baseCode === languageCode),
  );
  return matches[0] ?? 'en';
}

export const i18n = createInstance();

export function getActiveLanguage() {
  return LANGUAGES[i18n.language as Language];
}

let formatLocale = 'en';

/** The tag for Intl: the language, with the device's region where the device has that language. */
export function getFormatLocale(): string {
  return formatLocale;
}

export function applyLanguage(language: Language): void {
  const { baseCode, loadCatalog } = LANGUAGES[language];
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', loadCatalog());
  }
  const deviceLocale = getLocales().find(({ languageCode }) => languageCode === baseCode);
  const tag = [language, deviceLocale?.regionCode].filter(Boolean).join('-');
  // Counts, dates and phone numbers have Latin digits, so amounts in Arabic have them too.
  formatLocale = language === 'ar' ? `${tag}-u-nu-latn` : tag;
  applyDateLocale(language, deviceLocale?.regionCode);
  void i18n.changeLanguage(language);
}

void i18n.use(initReactI18next).init({
  resources: {},
  lng: 'en',
  // A test keeps every catalog complete, so only the active one is loaded.
  fallbackLng: false,
  lowerCaseLng: true,
  load: 'currentOnly',
  initAsync: false,
  // React Native renders strings as text, so values need no HTML escaping.
  interpolation: { escapeValue: false },
});
applyLanguage(getDeviceLanguage());
