import { attachmentsResource } from '../resources/attachments';
import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    AttachmentForm: { id: string };
  }
}

export const filesFeature: Feature = {
  resources: [attachmentsResource],
  screens: [
    {
      name: 'AttachmentForm',
      path: 'attachments/:id',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/files/AttachmentFormScreen').default,
    },
  ],
  slots: [
    {
      slot: 'dealSection',
      roles: TEAM_ROLES,
      order: 70,
      getComponent: () => require('../components/files/DealFilesSection').default,
    },
  ],
  contactTabs: [
    {
      labelKey: 'files.title',
      roles: TEAM_ROLES,
      order: 70,
      getComponent: () => require('../components/files/ContactFilesTab').default,
    },
  ],
};
