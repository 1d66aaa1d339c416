import en from '../locales/en';
import es from '../locales/es';

/** Maps each key, without its plural suffix, to its placeholders. */
function listPlaceholders(node, path = '', result = {}) {
  if (typeof node === 'object') {
    Object.entries(node).forEach(([key, child]) =>
      listPlaceholders(child, `${path}.${key}`, result),
    );
  } else {
    const key = path.replace(/_(zero|one|two|few|many|other)$/, '');
    result[key] = [...new Set([...(result[key] ?? []), ...(node.match(/{{.+?}}/g) ?? [])])].sort();
  }
  return result;
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});
