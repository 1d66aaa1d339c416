import { contactTimelineRows } from '../components/contacts/timelineRows';
import { contactsResource } from '../resources/contacts';
import { notesResource } from '../resources/notes';
import { savedFiltersResource } from '../resources/savedFilters';
import type { ContactFilterValues } from '../services/generated/api';
import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Contact: { id: string };
    ContactForm: { id?: string } | undefined;
    ContactList: { title: string; filters: ContactFilterValues };
    Company: { name: string };
    NoteForm: { id?: string; contactId?: string };
  }
}

export const contactsFeature: Feature = {
  resources: [contactsResource, notesResource, savedFiltersResource],
  dependentTags: { deals: ['companies'], contacts: ['tags', 'companies'] },
  tabs: [
    {
      name: 'Contacts',
      path: 'contacts',
      labelKey: 'contacts.title',
      icon: 'account-multiple-outline',
      activeIcon: 'account-multiple',
      roles: TEAM_ROLES,
      order: 20,
      getComponent: () => require('../screens/contacts/ContactsScreen').default,
    },
  ],
  screens: [
    {
      name: 'Contact',
      path: 'contacts/:id',
      resourceName: 'contacts',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/contacts/ContactScreen').default,
    },
    {
      name: 'ContactForm',
      path: 'contact-form/:id?',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/contacts/ContactFormScreen').default,
    },
    {
      name: 'ContactList',
      path: 'contact-list',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/contacts/ContactListScreen').default,
    },
    {
      name: 'Company',
      path: 'companies/:name',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/contacts/CompanyScreen').default,
    },
    {
      name: 'NoteForm',
      path: 'notes/:id?',
      resourceName: 'notes',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/contacts/NoteFormScreen').default,
    },
  ],
  slots: [
    {
      slot: 'homeSection',
      roles: TEAM_ROLES,
      order: 20,
      getComponent: () => require('../components/contacts/HotLeadsSection').default,
    },
  ],
  contactTabs: [
    {
      labelKey: 'contacts.timeline',
      roles: TEAM_ROLES,
      order: 10,
      getComponent: () => require('../components/contacts/TimelineTab').default,
    },
    {
      labelKey: 'contacts.details',
      roles: TEAM_ROLES,
      order: 20,
      getComponent: () => require('../components/contacts/DetailsTab').default,
    },
    {
      labelKey: 'contacts.notes',
      roles: TEAM_ROLES,
      order: 55,
      getComponent: () => require('../components/contacts/NotesTab').default,
    },
  ],
  timelineRows: contactTimelineRows,
};
