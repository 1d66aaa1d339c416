import { formsResource } from '../resources/forms';
import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Forms: undefined;
    Form: { id: string };
    /** `returnsOnSave` goes back after a create, in place of opening the new form. */
    FormBuilder: { id?: string; returnsOnSave?: boolean } | undefined;
    Submission: { id: string };
  }
}

export const formsFeature: Feature = {
  resources: [formsResource],
  dependentTags: { forms: ['submissions'], submissions: ['forms'] },
  screens: [
    {
      name: 'Forms',
      path: 'forms',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/forms/FormsScreen').default,
    },
    {
      name: 'Form',
      path: 'forms/:id',
      resourceName: 'forms',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/forms/FormDetailScreen').default,
    },
    {
      name: 'FormBuilder',
      path: 'form-builder/:id?',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/forms/FormBuilderScreen').default,
    },
    {
      name: 'Submission',
      path: 'submissions/:id',
      resourceName: 'submissions',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/forms/SubmissionScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'grow',
      route: 'Forms',
      labelKey: 'forms.title',
      icon: 'form-select',
      tone: 'warning',
      roles: TEAM_ROLES,
      order: 30,
    },
  ],
  timelineRows: {
    'form.submitted': ({ data }, t) => ({
      icon: 'form-select',
      tone: 'warning',
      title: t('forms.submitted', { name: data.name }),
      subtitle: data.pageTitle ? t('forms.fromPage', { title: data.pageTitle }) : undefined,
      target: { resource: 'submissions', recordId: String(data.submissionId) },
    }),
  },
};
