import {
  buildSelectionBody,
  countSelected,
  EMPTY_SELECTION,
  FULL_SELECTION,
  toggleId,
} from '../selection';

it('sends only ids for contacts that were picked one by one', () => {
  expect(buildSelectionBody(toggleId(EMPTY_SELECTION, 'a'), { hot: true })).toEqual({ ids: ['a'] });
});

it('sends a deselected contact as an exception to the filters', () => {
  expect(buildSelectionBody(toggleId(FULL_SELECTION, 'a'), { hot: true })).toEqual({
    filters: { hot: true },
    excludedIds: ['a'],
  });
});

it('subtracts the exceptions from the match count', () => {
  expect(countSelected(toggleId(FULL_SELECTION, 'a'), 10)).toBe(9);
});
