import type { CustomField, CustomFieldsListApiArg } from '../services/generated/api';
import type { Resource } from '../store/resource';
import { TEAM_ROLES } from '../utils/roles';

/** Cached for offline forms. Editing needs a connection, since the server assigns each key. */
export const customFieldsResource: Resource<CustomField, CustomFieldsListApiArg, never> = {
  name: 'custom-fields',
  defaults: { recordType: 'contact', key: '', label: '', valueType: 'text', choices: [], order: 0 },
  getLabel: (field) => field.label,
  orderings: { order: (field) => field.order },
  defaultOrdering: 'order',
  fieldLabelsKey: 'customFields.fields',
  workingSet: { roles: TEAM_ROLES, maxCount: 200, getParams: () => ({}) },
};
