import type { FieldValues } from 'react-hook-form';

import { contactsResource } from '../../resources/contacts';
import type { Contact, ContactRequest, ContactsListApiArg } from '../../services/generated/api';
import { TEAM_ROLES } from '../../utils/roles';
import { Avatar } from '../common/Avatar';
import { RecordField, type RecordFieldProps } from '../form/RecordField';
import { describeContact } from './ContactRow';
import { QuickContactForm } from './QuickContactForm';

/** The props that make a RecordField or a RecordSheet choose a contact. */
export const CONTACT_CHOICE = {
  resource: contactsResource,
  params: { ordering: '-updatedAt' } as ContactsListApiArg,
  describeRecord: (contact: Contact) => ({
    subtitle: describeContact(contact),
    leading: <Avatar name={contact.displayName} />,
  }),
  creation: { labelKey: 'contacts.new', roles: TEAM_ROLES, Form: QuickContactForm } as const,
};

type ContactFieldProps<Values extends FieldValues> = Omit<
  RecordFieldProps<Values, Contact, ContactsListApiArg, ContactRequest>,
  keyof typeof CONTACT_CHOICE
>;

export function ContactField<Values extends FieldValues>(props: ContactFieldProps<Values>) {
  return <RecordField {...CONTACT_CHOICE} {...props} />;
}
