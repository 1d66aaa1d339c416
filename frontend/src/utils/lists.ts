import { i18n } from '../i18n';

/** Joins `items` with the list comma of the active language. */
export function formatList(items: readonly string[]): string {
  return items.join(i18n.t('common.listSeparator'));
}
