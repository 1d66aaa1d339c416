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

import { type Language, LANGUAGES } from '../../i18n/languages';

const PICKER_TRANSLATIONS = { ar, de, en, es, fr, it, ja, nl, pt, zh };

/** Returns the locale for the date and time pickers, with their text registered. */
export function usePickerLocale(): string {
  const { baseCode } = LANGUAGES[useTranslation().i18n.language as Language];
  registerTranslation(baseCode, PICKER_TRANSLATIONS[baseCode]);
  return baseCode;
}
