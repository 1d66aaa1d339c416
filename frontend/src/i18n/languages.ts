import type { User } from '../services/generated/api';

export type Language = User['language'];

export type AmountUnits = Record<'small' | 'medium' | 'large', number>;

const MYRIAD_UNITS: AmountUnits = { small: 1e4, medium: 1e8, large: 1e12 };

export interface LanguageDefinition {
  /** The language's name in that language. */
  name: string;
  /** Its code in expo-localization. */
  baseCode: 'en' | 'es' | 'fr' | 'de' | 'pt' | 'it' | 'nl' | 'ja' | 'zh' | 'ar';
  momentLocale: string;
  /** What `common.amountSuffixes` stand for, where that is not a million, a billion and a trillion. */
  amountUnits?: AmountUnits;
  isRightToLeft?: boolean;
  /** Registers the moment locale, and returns the catalog. */
  loadCatalog(): object;
}

export const LANGUAGES: Record<Language, LanguageDefinition> = {
  en: {
    name: 'English',
    baseCode: 'en',
    momentLocale: 'en',
    loadCatalog() {
      require('moment/locale/en-gb');
      return require('./locales/en.json');
    },
  },
  es: {
    name: 'Español',
    baseCode: 'es',
    momentLocale: 'es',
    loadCatalog() {
      require('moment/locale/es');
      return require('./locales/es.json');
    },
  },
  fr: {
    name: 'Français',
    baseCode: 'fr',
    momentLocale: 'fr',
    loadCatalog() {
      require('moment/locale/fr');
      return require('./locales/fr.json');
    },
  },
  de: {
    name: 'Deutsch',
    baseCode: 'de',
    momentLocale: 'de',
    loadCatalog() {
      require('moment/locale/de');
      return require('./locales/de.json');
    },
  },
  pt: {
    name: 'Português',
    baseCode: 'pt',
    momentLocale: 'pt-br',
    loadCatalog() {
      require('moment/locale/pt-br');
      return require('./locales/pt.json');
    },
  },
  it: {
    name: 'Italiano',
    baseCode: 'it',
    momentLocale: 'it',
    loadCatalog() {
      require('moment/locale/it');
      return require('./locales/it.json');
    },
  },
  nl: {
    name: 'Nederlands',
    baseCode: 'nl',
    momentLocale: 'nl',
    loadCatalog() {
      require('moment/locale/nl');
      return require('./locales/nl.json');
    },
  },
  ja: {
    name: '日本語',
    baseCode: 'ja',
    momentLocale: 'ja',
    amountUnits: MYRIAD_UNITS,
    loadCatalog() {
      require('moment/locale/ja');
      return require('./locales/ja.json');
    },
  },
  'zh-hans': {
    name: '简体中文',
    baseCode: 'zh',
    momentLocale: 'zh-cn',
    amountUnits: MYRIAD_UNITS,
    loadCatalog() {
      require('moment/locale/zh-cn');
      return require('./locales/zh-hans.json');
    },
  },
  ar: {
    name: 'العربية',
    baseCode: 'ar',
    momentLocale: 'ar',
    isRightToLeft: true,
    loadCatalog() {
      require('moment/locale/ar');
      return require('./locales/ar.json');
    },
  },
};
