/** An offline approximation of GET /duplicates/matches. */
import type { Contact, ContactMatch } from '../services/generated/api';
import { foldText } from './text';

const MAX_MATCH_COUNT = 3;
/** The last digits of a number are the same with and without its country or trunk prefix. */
const COMPARED_DIGIT_COUNT = 8;

export type ContactDraft = Pick<Contact, 'firstName' | 'lastName' | 'company' | 'email' | 'phone'>;

const getPhoneKey = (phone: string) => phone.replace(/\D/g, '').slice(-COMPARED_DIGIT_COUNT);

function getMatchReason(contact: Contact, draft: ContactDraft): ContactMatch['reason'] | undefined {
  const email = draft.email.trim().toLowerCase();
  if (email && [contact.email, ...contact.additionalEmails].includes(email)) return 'email';
  const phoneKey = getPhoneKey(draft.phone);
  const phoneKeys = [contact.phone, ...contact.additionalPhones].map(getPhoneKey);
  if (phoneKey && phoneKeys.includes(phoneKey)) return 'phone';
  const name = `${draft.firstName.trim()} ${draft.lastName.trim()}`;
  return foldText(contact.displayName) === foldText(name) ? 'name' : undefined;
}

export function findCachedMatches(contacts: Contact[], draft: ContactDraft): ContactMatch[] {
  const matches = contacts.flatMap((contact) => {
    const reason = getMatchReason(contact, draft);
    return reason ? [{ contact, reason }] : [];
  });
  return matches.slice(0, MAX_MATCH_COUNT);
}
