import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Settings: undefined;
    Profile: undefined;
    Devices: undefined;
    TwoStep: undefined;
    Organization: undefined;
    Members: undefined;
    InviteMember: undefined;
    Export: undefined;
    ApiKeys: undefined;
    NewApiKey: undefined;
    AuditLog: undefined;
    Deletion: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: [
    {
      name: 'Settings',
      path: 'settings',
      roles: ALL_ROLES,
      getComponent: () => require('../screens/settings/SettingsScreen').default,
    },
    {
      name: 'Profile',
      path: 'settings/profile',
      roles: ALL_ROLES,
      getComponent: () => require('../screens/settings/ProfileScreen').default,
    },
    {
      name: 'Devices',
      path: 'settings/devices',
      roles: ALL_ROLES,
      getComponent: () => require('../screens/settings/DevicesScreen').default,
    },
    {
      name: 'TwoStep',
      path: 'settings/two-step',
      roles: ALL_ROLES,
      getComponent: () => require('../screens/settings/TwoStepScreen').default,
    },
    {
      name: 'Organization',
      path: 'settings/organization',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/settings/OrganizationScreen').default,
    },
    {
      name: 'Members',
      path: 'settings/members',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/settings/MembersScreen').default,
    },
    {
      name: 'InviteMember',
      path: 'settings/members/new',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/settings/InviteMemberScreen').default,
    },
    {
      name: 'Export',
      path: 'settings/export',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/settings/ExportScreen').default,
    },
    {
      name: 'ApiKeys',
      path: 'settings/api-keys',
      resourceName: 'api-keys',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/settings/ApiKeysScreen').default,
    },
    {
      name: 'NewApiKey',
      path: 'settings/api-keys/new',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/settings/NewApiKeyScreen').default,
    },
    {
      name: 'AuditLog',
      path: 'settings/audit-log',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/settings/AuditLogScreen').default,
    },
    {
      name: 'Deletion',
      path: 'settings/deletion',
      roles: ALL_ROLES,
      getComponent: () => require('../screens/settings/DeletionScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'settings',
      route: 'Settings',
      labelKey: 'settings.title',
      icon: 'cog-outline',
      tone: 'neutral',
      roles: ALL_ROLES,
      order: 10,
    },
  ],
  slots: [
    {
      slot: 'homeSection',
      roles: STAFF_ROLES,
      order: 1,
      getComponent: () => require('../components/settings/NamePrompt').default,
    },
    {
      slot: 'contactMenu',
      roles: ADMIN_ROLES,
      order: 90,
      getComponent: () => require('../components/settings/EraseContactRow').EraseContactRow,
    },
  ],
  dependentTags: { 'export.ready': ['exports'] },
};
