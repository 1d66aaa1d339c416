import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Search: undefined;
    SyncIssues: undefined;
  }
}

export const shellFeature: Feature = {
  dependentTags: { contacts: ['search'], deals: ['search'], tasks: ['search'], notes: ['search'] },
  tabs: [
    {
      name: 'Home',
      path: '',
      labelKey: 'home.tab',
      icon: 'home-outline',
      activeIcon: 'home',
      roles: STAFF_ROLES,
      order: 10,
      getComponent: () => require('../screens/home/HomeScreen').default,
    },
    {
      name: 'More',
      path: 'more',
      labelKey: 'home.more',
      icon: 'view-grid-outline',
      activeIcon: 'view-grid',
      roles: ALL_ROLES,
      order: 90,
      getComponent: () => require('../screens/home/MoreScreen').default,
    },
  ],
  screens: [
    {
      name: 'Search',
      path: 'search',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/search/SearchScreen').default,
    },
    {
      name: 'SyncIssues',
      path: 'sync-issues',
      roles: ALL_ROLES,
      getComponent: () => require('../screens/sync/SyncIssuesScreen').default,
    },
  ],
  slots: [
    {
      slot: 'homeAction',
      roles: STAFF_ROLES,
      order: 10,
      getComponent: () => require('../components/search/SearchButton').default,
    },
    {
      slot: 'homeSection',
      roles: ADMIN_ROLES,
      order: 0,
      getComponent: () => require('../components/home/SetupChecklist').default,
    },
    {
      slot: 'homeSection',
      roles: STAFF_ROLES,
      order: 10,
      getComponent: () => require('../components/home/TodaySection').default,
    },
  ],
  menuItems: [
    {
      section: 'settings',
      route: 'SyncIssues',
      labelKey: 'sync.title',
      icon: 'cloud-sync-outline',
      tone: 'neutral',
      roles: ALL_ROLES,
      order: 90,
    },
  ],
};
