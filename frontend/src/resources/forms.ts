import type { Form, FormRequest, FormsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { TEAM_ROLES } from '../utils/roles';
import { includesText } from '../utils/text';

export const formsResource: Resource<Form, FormsListApiArg, FormRequest> = {
  name: 'forms',
  defaults: {
    name: '',
    description: '',
    fields: [],
    tags: [],
    ownerId: null,
    submitLabel: '',
    successMessage: '',
    redirectUrl: '',
    publicUrl: '',
    embedCode: '',
    submissionCount: 0,
  },
  getLabel: (form) => form.name,
  filters: { search: (form, search) => includesText(form.name, search) },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  isRestorable: true,
  formRoute: 'FormBuilder',
  fieldLabelsKey: 'forms.fields',
  workingSet: { roles: TEAM_ROLES, maxCount: 50, getParams: () => ({}) },
};
