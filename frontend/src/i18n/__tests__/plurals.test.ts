import { applyLanguage, i18n } from '..';

it.each([
  ['ar', [0, 1, 2, 3, 11, 100], ['zero', 'one', 'two', 'few', 'many', 'other']],
  ['fr', [0, 2], ['one', 'other']],
  ['zh-hans', [1], ['other']],
])('selects the plural forms of %s without native plural rules', (language, counts, forms) => {
  applyLanguage(language);
  const selectForm = (count) => i18n.services.pluralResolver.getSuffix(language, count).slice(1);
  expect(counts.map(selectForm)).toEqual(forms);
});
