import { TEAM_ROLES } from '../utils/roles';
import { joinDetails } from '../utils/text';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Duplicates: undefined;
    MergeSource: { id: string };
    Merge: { id: string; sourceId: string };
  }
}

export const duplicatesFeature: Feature = {
  dependentTags: { contacts: ['duplicates'] },
  screens: [
    {
      name: 'Duplicates',
      path: 'duplicates',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/duplicates/DuplicatesScreen').default,
    },
    {
      name: 'MergeSource',
      path: 'contacts/:id/merge',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/duplicates/MergeSourceScreen').default,
    },
    {
      name: 'Merge',
      path: 'contacts/:id/merge/:sourceId',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/duplicates/MergeScreen').default,
    },
  ],
  slots: [
    {
      slot: 'contactsMenu',
      roles: TEAM_ROLES,
      order: 60,
      getComponent: () => require('../components/duplicates/DuplicatesMenuRow').default,
    },
    {
      slot: 'contactMenu',
      roles: TEAM_ROLES,
      order: 80,
      getComponent: () => require('../components/duplicates/MergeMenuRow').default,
    },
  ],
  timelineRows: {
    'contact.merged': ({ actorName, data }, t) => ({
      icon: 'call-merge',
      tone: 'violet',
      title: t('duplicates.mergedEvent'),
      subtitle: joinDetails(
        String(data.sourceName ?? ''),
        actorName && t('common.byName', { name: actorName }),
      ),
    }),
  },
};
