import '@formatjs/intl-pluralrules/polyfill';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import 'moment/locale/es';

import { getLocales } from 'expo-localization';
import { createInstance, type ParseKeys } from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';
import { en as enDates, es as esDates, registerTranslation } from 'react-native-paper-dates';

import type { User } from '../services/generated/api';
import en from './locales/en';
import es from './locales/es';

export type Language = User['language'];
export type TranslationKey = ParseKeys;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language, named in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function getDeviceLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode ?? '');
  return codes.find((code): code is Language => code in LANGUAGE_NAMES) ?? 'en';
}

export const i18n = createInstance();

let formatLocale = 'en';

/** The tag for Intl: the language, with the device's region where the device has that language. */
export function getFormatLocale(): string {
  return formatLocale;
}

export function applyLanguage(language: Language): void {
  const deviceLocale = getLocales().find((locale) => locale.languageCode === language);
  formatLocale = deviceLocale?.languageTag ?? language;
  moment.locale(language);
  void i18n.changeLanguage(language);
}

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so values need no HTML escaping.
  interpolation: { escapeValue: false },
});
registerTranslation('en', enDates);
registerTranslation('es', esDates);
applyLanguage(getDeviceLanguage());
