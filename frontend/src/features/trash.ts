import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Trash: undefined;
  }
}

export const trashFeature: Feature = {
  dependentTags: { contacts: ['trash'], deals: ['trash'], tasks: ['trash'] },
  screens: [
    {
      name: 'Trash',
      path: 'trash',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/trash/TrashScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'settings',
      route: 'Trash',
      labelKey: 'trash.title',
      icon: 'delete-restore',
      tone: 'neutral',
      roles: TEAM_ROLES,
      order: 20,
    },
  ],
  slots: [
    {
      slot: 'contactsMenu',
      roles: TEAM_ROLES,
      order: 80,
      getComponent: () => require('../components/trash/TrashMenuRow').default,
    },
  ],
};
