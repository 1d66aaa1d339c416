/** Builds a response to any GET from the OpenAPI file, so that every screen has data to render. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { load } from 'js-yaml';

export const SAMPLE_ID = 'sample';

const openApi = load(readFileSync(path.join(__dirname, '../../backend/openapi.yaml'), 'utf8'));

const VALUES_BY_FORMAT = {
  uuid: SAMPLE_ID,
  'date-time': '2030-05-01T09:00:00Z',
  date: '2030-05-01',
  decimal: '10',
  uri: 'https://example.com/',
  email: 'ana@example.com',
};
/** The strings whose format the schema does not state. */
const VALUES_BY_NAME = [
  [/currency$/i, 'USD'],
  [/timezone$/i, 'UTC'],
  [/country$/i, 'US'],
  [/color$/i, '#1565C0'],
  [/^(start|end|time)$/, '09:00'],
  [/^nextCursor$/, null],
  [/^body$/, '{}'],
  [/^conflictingFields$/, 'company'],
];
/** A screen lists each of these beside another record, so it needs an id of its own. */
const NAMES_WITH_OWN_ID = [
  'otherContact',
  'sourceContact',
  'invoices',
  'proposals',
  'PaginatedProposalList',
];

function createSample(schema, name = '', parentRefs = []) {
  const { $ref, type, format } = schema;
  if ($ref) {
    if (parentRefs.includes($ref)) return undefined;
    return createSample(openApi.components.schemas[$ref.split('/').at(-1)], name, [
      ...parentRefs,
      $ref,
    ]);
  }
  const [variant] = schema.allOf ?? schema.oneOf ?? [];
  if (variant) return createSample(variant, name, parentRefs);
  if (schema.enum) return schema.enum[0];
  if (type === 'array') return [createSample(schema.items, name, parentRefs)].filter(Boolean);
  if (type === 'integer' || type === 'number') return 1;
  if (type === 'boolean') return false;
  if (type === 'string') {
    const [, value = 'Sample'] = VALUES_BY_NAME.find(([pattern]) => pattern.test(name)) ?? [];
    return VALUES_BY_FORMAT[format] ?? value;
  }
  const properties = Object.entries(schema.properties ?? {});
  const sample = Object.fromEntries(
    properties.map(([key, each]) => [key, createSample(each, key, parentRefs)]),
  );
  const ownId = [name, parentRefs.at(-2)?.split('/').at(-1)].find((each) =>
    NAMES_WITH_OWN_ID.includes(each),
  );
  return ownId && sample.id ? { ...sample, id: ownId } : sample;
}

const templates = Object.keys(openApi.paths)
  .filter((template) => openApi.paths[template].get)
  // A literal segment such as /contacts/count takes precedence over /contacts/{id}.
  .sort((first, second) => first.split('{').length - second.split('{').length)
  .map((template) => [template, new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`)]);

export function createSampleResponse(url) {
  const [template] = templates.find(([, pattern]) => pattern.test(url.split('?')[0])) ?? [];
  const schema = openApi.paths[template]?.get.responses[200]?.content?.['application/json']?.schema;
  return schema && createSample(schema);
}
