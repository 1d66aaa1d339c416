import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Tags: undefined;
    TagForm: { name: string };
  }
}

export const tagsFeature: Feature = {
  screens: [
    {
      name: 'Tags',
      path: 'tags',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/tags/TagsScreen').default,
    },
    {
      name: 'TagForm',
      path: 'tag-form/:name',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/tags/TagFormScreen').default,
    },
  ],
  slots: [
    {
      slot: 'contactsMenu',
      roles: TEAM_ROLES,
      order: 70,
      getComponent: () => require('../components/tags/TagsMenuRow').default,
    },
  ],
};
