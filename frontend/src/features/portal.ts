import type { TFunction } from 'i18next';

import type { IconName } from '../components/common/Icon';
import type { TranslationKey } from '../i18n';
import type { TimelineEntry } from '../services/generated/api';
import type { Tone } from '../styles/tokens';
import { type Role, TEAM_ROLES } from '../utils/roles';
import type { Feature, TimelineRow } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    ClientHub: undefined;
    /** `id` is the contact's. */
    ContactPortal: { id: string };
    Contract: { id: string };
    ContractForm: { contactId: string };
    ClientContract: { id: string };
    SignContract: { id: string };
  }
}

const CLIENT_ROLES: readonly Role[] = ['client'];

function describeEvent(titleKey: TranslationKey, icon: IconName, tone: Tone) {
  return ({ data }: TimelineEntry, t: TFunction): TimelineRow => ({
    icon,
    tone,
    title: t(titleKey),
    subtitle: String(data.title ?? data.name),
  });
}

function describeGuestEvent(verb: 'invited' | 'revoked') {
  return ({ data }: TimelineEntry, t: TFunction): TimelineRow => ({
    icon: verb === 'invited' ? 'account-key' : 'account-cancel',
    tone: verb === 'invited' ? 'teal' : 'neutral',
    title: t(`portal.events.${verb}.${data.role as 'client' | 'learner'}`),
  });
}

export const portalFeature: Feature = {
  dependentTags: {
    'message.new': ['portal'],
    contracts: ['portal-clients'],
    members: ['portal-clients', 'contacts'],
  },
  tabs: [
    {
      name: 'PortalHome',
      path: '',
      labelKey: 'home.tab',
      icon: 'home-outline',
      activeIcon: 'home',
      roles: CLIENT_ROLES,
      order: 10,
      getComponent: () => require('../screens/portal/PortalHomeScreen').default,
    },
    {
      name: 'PortalFiles',
      path: 'portal/files',
      labelKey: 'portal.files',
      icon: 'folder-outline',
      activeIcon: 'folder',
      roles: CLIENT_ROLES,
      order: 20,
      getComponent: () => require('../screens/portal/PortalFilesScreen').default,
    },
    {
      name: 'PortalContracts',
      path: 'portal/contracts',
      labelKey: 'portal.contracts',
      icon: 'file-document-edit-outline',
      activeIcon: 'file-document-edit',
      roles: CLIENT_ROLES,
      order: 30,
      getComponent: () => require('../screens/portal/PortalContractsScreen').default,
      getBadge: () => require('../components/portal/ContractsBadge').default,
    },
    {
      name: 'PortalMessages',
      path: 'portal/messages',
      labelKey: 'portal.messages',
      icon: 'message-text-outline',
      activeIcon: 'message-text',
      roles: CLIENT_ROLES,
      order: 40,
      getComponent: () => require('../screens/portal/PortalMessagesScreen').default,
      getBadge: () => require('../components/portal/MessagesBadge').default,
    },
  ],
  screens: [
    {
      name: 'ClientHub',
      path: 'client-hub',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/portal/ClientHubScreen').default,
    },
    {
      name: 'ContactPortal',
      path: 'client-hub/:id',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/portal/ContactPortalScreen').default,
    },
    {
      name: 'Contract',
      path: 'contracts/:id',
      resourceName: 'contracts',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/portal/ContractScreen').default,
    },
    {
      name: 'ContractForm',
      path: 'contract-form/:contactId',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/portal/ContractFormScreen').default,
    },
    {
      name: 'ClientContract',
      path: 'portal/contracts/:id',
      resourceName: 'contracts',
      roles: CLIENT_ROLES,
      getComponent: () => require('../screens/portal/ClientContractScreen').default,
    },
    {
      name: 'SignContract',
      path: 'portal/contracts/:id/sign',
      roles: CLIENT_ROLES,
      getComponent: () => require('../screens/portal/SignContractScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'deliver',
      route: 'ClientHub',
      labelKey: 'portal.hub.title',
      icon: 'folder-account',
      tone: 'teal',
      roles: TEAM_ROLES,
      order: 10,
    },
  ],
  slots: [
    {
      slot: 'contactMenu',
      roles: TEAM_ROLES,
      order: 20,
      getComponent: () => require('../components/portal/PortalMenuRow').default,
    },
  ],
  timelineRows: {
    'contract.sent': describeEvent('portal.events.sent', 'file-send', 'info'),
    'contract.reminded': describeEvent('portal.events.reminded', 'bell', 'warning'),
    'contract.withdrawn': describeEvent('portal.events.withdrawn', 'file-cancel', 'neutral'),
    'contract.signed': describeEvent('portal.events.signed', 'file-sign', 'success'),
    'portal_file.shared': describeEvent('portal.events.shared', 'folder-account', 'info'),
    'portal_file.uploaded': describeEvent('portal.events.uploaded', 'file-upload', 'teal'),
    'member.guest_invited': describeGuestEvent('invited'),
    'member.guest_revoked': describeGuestEvent('revoked'),
  },
};
