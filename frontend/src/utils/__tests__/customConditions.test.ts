import { matchesConditions } from '../customConditions';

const record = {
  customValues: {
    area: 'Málaga',
    bedrooms: 10,
    budget: { amount: '900.00', currency: 'USD' },
    move_date: '2027-03-04',
  },
};

it.each([
  ['area', 'contains', 'MALA', true],
  ['area', 'not_equals', 'malaga', false],
  ['bedrooms', 'gte', 3, true],
  ['budget', 'equals', { amount: '900', currency: 'USD' }, true],
  ['budget', 'lte', { amount: '1000', currency: 'EUR' }, false],
  ['move_date', 'lte', '2027-01-01', false],
  ['tier', 'not_equals', 'gold', true],
  ['tier', 'gte', 0, false],
])('evaluates %s %s %j as %s', (key, operator, value, expected) => {
  expect(matchesConditions(record, JSON.stringify([{ key, operator, value }]))).toBe(expected);
});

it('reads a record that was cached without custom values as empty', () => {
  expect(matchesConditions({}, '[{"key":"area","operator":"is_empty"}]')).toBe(true);
});
