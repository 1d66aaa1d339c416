import { customFieldsResource } from '../resources/customFields';
import type { RecordType } from '../utils/customValues';
import { ADMIN_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    CustomFields: undefined;
    CustomFieldForm: { recordType?: RecordType; id?: string } | undefined;
  }
}

export const customFieldsFeature: Feature = {
  screens: [
    {
      name: 'CustomFields',
      path: 'settings/custom-fields',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/customFields/CustomFieldsScreen').default,
    },
    {
      name: 'CustomFieldForm',
      path: 'custom-field-form/:id?',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/customFields/CustomFieldFormScreen').default,
    },
  ],
  resources: [customFieldsResource],
  dependentTags: { 'custom-fields': ['workflow-catalog'] },
};
