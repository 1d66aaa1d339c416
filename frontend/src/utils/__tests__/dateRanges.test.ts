import { resolvePastRange, resolveRange } from '../dateRanges';

beforeEach(() => jest.useFakeTimers({ now: new Date(2028, 2, 31, 23, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['last30Days', '2028-03-02', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['last6Months', '2027-10-01', '2028-03-31'],
  ['nextQuarter', '2028-04-01', '2028-06-30'],
] as const)('resolves %s in local days', (preset, from, to) => {
  expect(resolveRange(preset)).toEqual({ from, to });
});

it('ends a past preset today', () => {
  expect(resolvePastRange('thisYear')).toEqual({ from: '2028-01-01', to: '2028-03-31' });
});
