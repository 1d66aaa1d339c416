import * as v from 'valibot';

import { i18n } from '../../i18n';
import type { ContactDraft } from '../../utils/contactMatches';
import { optionalEmail, optionalPhone, optionalText } from '../../utils/validation';

export const identityEntries = {
  firstName: optionalText(100),
  lastName: optionalText(100),
  company: optionalText(200),
  email: optionalEmail,
  phone: optionalPhone,
};

export function hasIdentity(form: ContactDraft): boolean {
  return Boolean(form.firstName || form.lastName || form.company || form.email || form.phone);
}

export const getIdentityError = () => i18n.t('contacts.identityRequired');

export const identitySchema = v.pipe(
  v.object(identityEntries),
  v.forward(
    v.check((form) => hasIdentity(form), getIdentityError),
    ['firstName'],
  ),
);

/** Assigns the text of a search to the email, the phone or the name fields. */
export function parseSearchText(text: string): ContactDraft {
  const values = { firstName: '', lastName: '', company: '', email: '', phone: '' };
  if (text.includes('@')) return { ...values, email: text };
  if (/^[\d\s()+.-]+$/.test(text)) return { ...values, phone: text };
  const [firstName = '', ...lastNames] = text.split(/\s+/);
  return { ...values, firstName, lastName: lastNames.join(' ') };
}
