import { i18n } from '../../i18n';

const getSourceLabels = (): Record<string, string> =>
  i18n.t('contacts.sources', { returnObjects: true });

export function listBuiltInSources(): string[] {
  return Object.keys(getSourceLabels());
}

/** Translates a built-in source. Any other is text from an import or the API, and is unchanged. */
export function formatSource(source: string): string {
  return new Map(Object.entries(getSourceLabels())).get(source) ?? source;
}
