import { mergeValues, omitValues, pickBaseValues, pickChanges } from '../keyedValues';

const record = { title: 'Loft', customValues: { area: 'Docks', bedrooms: 2 } };

it('picks only the custom values that changed', () => {
  const values = { title: 'Loft', customValues: { area: 'Docks', bedrooms: null, tier: null } };
  expect(pickChanges(values, record)).toEqual({ customValues: { bedrooms: null } });
});

it('picks nothing from a record that was cached without custom values', () => {
  expect(pickChanges({ customValues: { tier: null } }, { title: 'Loft' })).toEqual({});
});

it('uses null as the base value of an empty custom field', () => {
  const baseValues = pickBaseValues(record, { customValues: { area: 'Old Town', tier: 'gold' } });
  expect(baseValues).toEqual({ customValues: { area: 'Docks', tier: null } });
});

it('keeps the other custom values when it merges a change', () => {
  const { customValues } = mergeValues(record, { customValues: { bedrooms: 3 } });
  expect(customValues).toEqual({ area: 'Docks', bedrooms: 3 });
});

it('omits a conflicting custom value and keeps the others', () => {
  const body = omitValues(record, { customValues: { area: 'Theirs' } });
  expect(body).toEqual({ title: 'Loft', customValues: { bedrooms: 2 } });
});
