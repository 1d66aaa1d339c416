import type { Contact, ContactRequest, ContactsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { matchesContactSearch } from '../utils/contactSearch';
import { TEAM_ROLES } from '../utils/roles';
import { foldText } from '../utils/text';

export const HOT_SCORE = 70;
export const WARM_SCORE = 40;

const sortNames = new WeakMap<Contact, string>();

function getSortName(contact: Contact): string {
  const name = sortNames.get(contact) ?? foldText(contact.displayName);
  sortNames.set(contact, name);
  return name;
}

export const contactsResource: Resource<Contact, ContactsListApiArg, ContactRequest> = {
  name: 'contacts',
  defaults: {
    displayName: '',
    firstName: '',
    lastName: '',
    company: '',
    jobTitle: '',
    email: '',
    phone: '',
    additionalEmails: [],
    additionalPhones: [],
    address: '',
    website: '',
    tags: [],
    source: 'manual',
    ownerId: null,
    emailSubscribed: true,
    smsSubscribed: true,
    score: 0,
    scoreReasons: [],
    scorePoints: [],
    scoreSource: 'rules',
  },
  getLabel: (contact) => contact.displayName,
  deriveValues: ({ firstName, lastName, company, email, phone }) => ({
    displayName: `${firstName} ${lastName}`.trim() || company || email || phone,
  }),
  filters: {
    search: matchesContactSearch,
    tag: (contact, tag) => contact.tags.includes(tag),
    hot: (contact, isHot) => contact.score >= HOT_SCORE === isHot,
  },
  orderings: { ...TIMESTAMP_ORDERINGS, name: getSortName, score: (contact) => contact.score },
  defaultOrdering: 'name',
  isRestorable: true,
  formRoute: 'ContactForm',
  fieldLabelsKey: 'contacts.fields',
  workingSet: { roles: TEAM_ROLES, maxCount: 2000, getParams: () => ({ ordering: '-updatedAt' }) },
};
