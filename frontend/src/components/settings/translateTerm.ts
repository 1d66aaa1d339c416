import { i18n, type TranslationKey } from '../../i18n';

/** A newer server can record events that this app has no text for, which read as plain words. */
export function translateTerm(group: string, term: string): string {
  const key = `${group}.${term}`;
  if (i18n.exists(key)) return i18n.t(key as TranslationKey);
  return term.charAt(0).toUpperCase() + term.slice(1).replaceAll('_', ' ');
}
