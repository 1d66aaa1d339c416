import { contactsResource } from '../../../resources/contacts';
import { createMatcher } from '../../../store/resource';
import { mergeFilterValues } from '../filterValues';

const getPastTime = (dayCount) => new Date(Date.now() - dayCount * 86_400_000).toISOString();
const contact = {
  ...contactsResource.defaults,
  id: 'a',
  orgId: 'b',
  createdAt: '2026-03-01T00:00:00Z',
  updatedAt: getPastTime(1),
  lastActivityAt: getPastTime(40),
  company: 'Álvarez',
  tags: ['buyer'],
  score: 40,
};

it('drops empty values and keeps zero', () => {
  const changes = { tags: [], source: undefined, search: '', scoreMax: 0 };
  expect(mergeFilterValues({ tags: ['a'], source: 'form' }, changes)).toEqual({ scoreMax: 0 });
});

it.each([
  [{ tags: ['seller', 'buyer'] }, true],
  [{ tags: ['seller'] }, false],
  [{ scoreMin: 40, scoreMax: 40 }, true],
  [{ unowned: true }, true],
  [{ company: 'ALVAREZ' }, true],
  [{ inactiveForDays: 30 }, true],
  [{ activeWithinDays: 30 }, false],
  [{ createdAfter: '2026-03-01T01:00:00+01:00' }, true],
  [{ createdBefore: '2026-03-01T00:00:00Z' }, false],
])('matches a cached contact against %j: %s', (values, isExpectedMatch) => {
  expect(createMatcher(contactsResource, values)(contact)).toBe(isExpectedMatch);
});

it('uses the update time of a contact that was cached without lastActivityAt', () => {
  const { lastActivityAt: _omitted, ...oldContact } = contact;
  expect(createMatcher(contactsResource, { activeWithinDays: 7 })(oldContact)).toBe(true);
});
