import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    ImportSource: undefined;
    AddressBook: undefined;
    ContactImport: { id: string };
    DealImportSource: undefined;
    DealImport: { id: string };
  }
}

export const importsFeature: Feature = {
  screens: [
    {
      name: 'ImportSource',
      path: 'contact-imports',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/imports/ImportSourceScreen').default,
    },
    {
      name: 'AddressBook',
      path: 'address-book',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/imports/AddressBookScreen').default,
    },
    {
      name: 'ContactImport',
      path: 'contact-imports/:id',
      resourceName: 'contact-imports',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/imports/ContactImportScreen').default,
    },
    {
      name: 'DealImportSource',
      path: 'deal-imports',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/imports/DealImportSourceScreen').default,
    },
    {
      name: 'DealImport',
      path: 'deal-imports/:id',
      resourceName: 'deal-imports',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/imports/DealImportScreen').default,
    },
  ],
  slots: [
    {
      slot: 'contactsEmptyAction',
      roles: TEAM_ROLES,
      order: 10,
      getComponent: () => require('../components/imports/ImportButton').default,
    },
    {
      slot: 'contactsMenu',
      roles: TEAM_ROLES,
      order: 10,
      getComponent: () => require('../components/imports/ImportMenuRow').default,
    },
  ],
};
