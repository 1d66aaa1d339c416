import type { Contact, ContactRequest, ContactsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { matchesContactSearch } from '../utils/contactSearch';
import { matchesConditions } from '../utils/customConditions';
import { TEAM_ROLES } from '../utils/roles';
import { foldText } from '../utils/text';

export const HOT_SCORE = 70;
export const WARM_SCORE = 40;
const DAY_MS = 24 * 60 * 60 * 1000;

const sortNames = new WeakMap<Contact, string>();

function getSortName(contact: Contact): string {
  const name = sortNames.get(contact) ?? foldText(contact.displayName);
  sortNames.set(contact, name);
  return name;
}

/** A contact that is not synced yet, or that an older release cached, has no lastActivityAt. */
function getInactiveDays({ lastActivityAt, updatedAt }: Contact): number {
  return (Date.now() - Date.parse(lastActivityAt || updatedAt)) / DAY_MS;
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
    customValues: {},
    score: 0,
    scoreReasons: [],
    scorePoints: [],
    scoreSource: 'rules',
    lastActivityAt: '',
  },
  getLabel: (contact) => contact.displayName,
  deriveValues: ({ firstName, lastName, company, email, phone }) => ({
    displayName: `${firstName} ${lastName}`.trim() || company || email || phone,
  }),
  filters: {
    custom: matchesConditions,
    search: matchesContactSearch,
    tag: (contact, tag) => contact.tags.includes(tag),
    tags: (contact, tags) => tags.some((tag) => contact.tags.includes(tag)),
    unowned: (contact, isUnowned) => (contact.ownerId === null) === isUnowned,
    scoreMin: (contact, score) => contact.score >= score,
    scoreMax: (contact, score) => contact.score <= score,
    noSource: (contact, isBlank) => (contact.source === '') === isBlank,
    company: (contact, company) => foldText(contact.company) === foldText(company),
    createdAfter: (contact, time) => Date.parse(contact.createdAt) >= Date.parse(time),
    createdBefore: (contact, time) => Date.parse(contact.createdAt) < Date.parse(time),
    activeWithinDays: (contact, dayCount) => getInactiveDays(contact) <= dayCount,
    inactiveForDays: (contact, dayCount) => getInactiveDays(contact) > dayCount,
    hot: (contact, isHot) => contact.score >= HOT_SCORE === isHot,
  },
  orderings: { ...TIMESTAMP_ORDERINGS, name: getSortName, score: (contact) => contact.score },
  defaultOrdering: 'name',
  isRestorable: true,
  formRoute: 'ContactForm',
  fieldLabelsKey: 'contacts.fields',
  workingSet: { roles: TEAM_ROLES, maxCount: 2000, getParams: () => ({ ordering: '-updatedAt' }) },
};
