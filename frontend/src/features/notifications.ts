import { STAFF_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsFeature: Feature = {
  screens: [
    {
      name: 'Notifications',
      path: 'notifications',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/notifications/NotificationsScreen').default,
    },
    {
      name: 'NotificationSettings',
      path: 'settings/notifications',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/notifications/NotificationSettingsScreen').default,
    },
  ],
  slots: [
    {
      slot: 'background',
      roles: STAFF_ROLES,
      order: 90,
      getComponent: () => require('../components/notifications/AlertSync').default,
    },
    {
      slot: 'homeAction',
      roles: STAFF_ROLES,
      order: 90,
      getComponent: () => require('../components/notifications/NotificationBell').default,
    },
  ],
};
