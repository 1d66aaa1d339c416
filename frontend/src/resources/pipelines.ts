import type { Pipeline, PipelineRequest, PipelinesListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { TEAM_ROLES } from '../utils/roles';

export const pipelinesResource: Resource<Pipeline, PipelinesListApiArg, PipelineRequest> = {
  name: 'pipelines',
  defaults: { name: '', stages: [] },
  getLabel: (pipeline) => pipeline.name,
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: 'createdAt',
  formRoute: 'PipelineForm',
  fieldLabelsKey: 'deals.fields',
  workingSet: { roles: TEAM_ROLES, maxCount: 200, getParams: () => ({}) },
};
