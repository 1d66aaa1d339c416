import { contactsResource } from '../../resources/contacts';
import type { Contact } from '../../services/generated/api';
import { findCachedMatches } from '../contactMatches';

const contact = {
  ...contactsResource.defaults,
  displayName: 'Ana Álvarez',
  email: 'ana@example.com',
  additionalPhones: ['+442079460958'],
} as Contact;
const blankDraft = { firstName: '', lastName: '', company: '', email: '', phone: '' };

it.each([
  [{ email: 'ANA@example.com ' }, ['email']],
  [{ phone: '020 7946 0958' }, ['phone']],
  [{ firstName: 'ana', lastName: 'alvarez' }, ['name']],
  [{ firstName: 'Ana' }, []],
])('matches %j by %j', (values, expectedReasons) => {
  const matches = findCachedMatches([contact], { ...blankDraft, ...values });
  expect(matches.map(({ reason }) => reason)).toEqual(expectedReasons);
});
