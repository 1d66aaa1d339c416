import { savedFiltersResource } from '../resources/savedFilters';
import type { ContactFilterValues } from '../services/generated/api';
import { STAFF_ROLES, TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Search: undefined;
    Company: { name: string };
    ContactList: { title: string; filters: ContactFilterValues };
  }
}

export const searchFeature: Feature = {
  resources: [savedFiltersResource],
  dependentTags: {
    contacts: ['search', 'companies'],
    deals: ['search', 'companies'],
    tasks: ['search'],
    notes: ['search'],
    invoices: ['search'],
  },
  screens: [
    {
      name: 'Search',
      path: 'search',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/search/SearchScreen').default,
    },
    {
      name: 'Company',
      path: 'companies/:name',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/contacts/CompanyScreen').default,
    },
    {
      name: 'ContactList',
      path: 'contact-list',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/contacts/ContactListScreen').default,
    },
  ],
  slots: [
    {
      slot: 'homeAction',
      roles: STAFF_ROLES,
      order: 10,
      getComponent: () => require('../components/search/SearchButton').default,
    },
  ],
};
