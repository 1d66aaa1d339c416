import * as v from 'valibot';

import { applyBlockValues, blockSchema, toBlockValues } from '../blockSchema';
import { createBlock } from '../blockTypes';

const hero = { ...createBlock('hero'), id: 'hero', heading: 'Hello', buttonLabel: 'Go' };

function listErrorNames(values) {
  return v.safeParse(blockSchema, values).issues?.map((issue) => v.getDotPath(issue));
}

it.each([
  '#form',
  '/about',
  'https://example.com/a?b=1',
  'mailto:a@example.com',
  'tel:+12025550117',
])('keeps the link %s through an edit', (buttonLink) => {
  const block = { ...hero, buttonLink };
  expect(applyBlockValues(block, v.parse(blockSchema, toBlockValues(block)))).toEqual(block);
});

it('adds the scheme to a typed web address', () => {
  const values = { ...toBlockValues(hero), destination: 'url', address: 'example.com' };
  expect(applyBlockValues(hero, values).buttonLink).toBe('https://example.com');
});

it('drops the label of a button without a destination', () => {
  expect(applyBlockValues(hero, toBlockValues(hero)).buttonLabel).toBe('');
});

it.each([
  [{ imageId: 'file' }, 'imageAlt'],
  [{ destination: 'url', address: 'not an address' }, 'address'],
  [{ type: 'form' }, 'formId'],
])('refuses %j at %s', (values, expectedName) => {
  expect(listErrorNames({ ...toBlockValues(hero), ...values })).toEqual([expectedName]);
});
