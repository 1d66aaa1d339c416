import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_CODES } from '..';
import { LANGUAGES } from '../languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const sourceDirectory = path.join(__dirname, '../..');

function flattenCatalog(node, prefix = '') {
  return Object.entries(node).flatMap(([key, child]) =>
    typeof child === 'object' ? flattenCatalog(child, `${prefix}${key}.`) : [[prefix + key, child]],
  );
}

/** Maps each key, without its plural suffix, to its plural forms and its placeholders. */
function describeCatalog(language) {
  const descriptions = {};
  for (const [fullKey, text] of flattenCatalog(LANGUAGES[language].loadCatalog())) {
    const key = fullKey.replace(PLURAL_SUFFIX, '');
    descriptions[key] ??= { forms: new Set(), placeholders: new Set() };
    if (key !== fullKey) descriptions[key].forms.add(PLURAL_SUFFIX.exec(fullKey)[1]);
    text.match(/{{\w+/g)?.forEach((each) => descriptions[key].placeholders.add(each));
  }
  return descriptions;
}

function formatEntry(key, forms, placeholders) {
  return [key, ...[...forms].sort(), ...[...placeholders].sort()].join(' ');
}

function readSource() {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !/__tests__|generated/.test(name))
    .map((name) => readFileSync(path.join(sourceDirectory, name), 'utf8'))
    .join('\n');
}

const english = describeCatalog('en');

it.each(LANGUAGE_CODES)('has every key, plural form and placeholder in %s', (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expected = Object.entries(english).map(([key, { forms, placeholders }]) =>
    formatEntry(key, forms.size > 0 ? pluralCategories : [], placeholders),
  );
  const actual = Object.entries(describeCatalog(language)).map(([key, { forms, placeholders }]) =>
    formatEntry(key, forms, placeholders),
  );
  expect(actual.sort()).toEqual(expected.sort());
});

it('has no key that the source does not use', () => {
  const source = readSource();
  const literals = new Set(source.match(/(?<=['"`])\w+(\.[\w-]+)+(?=['"`])/g));
  // A template such as `deals.statuses.${status}` uses each key that it can produce.
  const patterns = source
    .match(/(?<=`)\w+\.([\w.-]|\$\{[^}]+\})*(?=`)/g)
    .map((template) =>
      RegExp(`^${template.replaceAll('.', '[.]').replace(/\$\{[^}]+\}/g, '[\\w-]+')}$`),
    );
  const isUsed = (key) => literals.has(key) || patterns.some((pattern) => pattern.test(key));
  // translateTerm() receives the name of a group of keys.
  const isInUsedGroup = (key) => literals.has(key.replace(/\.[^.]+$/, ''));
  expect(Object.keys(english).filter((key) => !isUsed(key) && !isInUsedGroup(key))).toEqual([]);
});
