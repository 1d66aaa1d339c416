import type { Workflow, WorkflowRequest, WorkflowsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { TEAM_ROLES } from '../utils/roles';
import { includesText } from '../utils/text';

export const workflowsResource: Resource<Workflow, WorkflowsListApiArg, WorkflowRequest> = {
  name: 'workflows',
  defaults: {
    name: '',
    enabled: false,
    trigger: { type: '', params: {} },
    steps: [],
    problems: [],
    authorId: null,
    webhookUrl: '',
    lastRunAt: null,
    weekRunCount: 0,
    failedRunCount: 0,
  },
  getLabel: (workflow) => workflow.name,
  filters: { search: (workflow, search) => includesText(workflow.name, search) },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  isRestorable: true,
  formRoute: 'Workflow',
  fieldLabelsKey: 'workflows.fields',
  workingSet: { roles: TEAM_ROLES, maxCount: 50, getParams: () => ({}) },
};
