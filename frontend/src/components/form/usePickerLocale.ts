import { useTranslation } from 'react-i18next';
import {
  ar,
  de,
  en,
  es,
  fr,
  it,
  ja,
  nl,
  pt,
  registerTranslation,
  zh,
} from 'react-native-paper-dates';

import { getFormatLocale } from '../../i18n';
import { type Language, LANGUAGES } from '../../i18n/languages';

const PICKER_TRANSLATIONS = { ar, de, en, es, fr, it, ja, nl, pt, zh };

/** Returns the locale for the date and time pickers, with their text registered. */
export function usePickerLocale(): string {
  const { baseCode } = LANGUAGES[useTranslation().i18n.language as Language];
  // The region orders a typed date. In Arabic it could select the Hijri calendar, so it is dropped.
  const locale = getFormatLocale().replace(/^ar-[A-Z]{2}/, 'ar');
  registerTranslation(locale, PICKER_TRANSLATIONS[baseCode]);
  return locale;
}
