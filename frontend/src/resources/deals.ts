import type { Deal, DealRequest, DealsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { matchesConditions } from '../utils/customConditions';
import { TEAM_ROLES } from '../utils/roles';
import { includesText } from '../utils/text';

export const dealsResource: Resource<Deal, DealsListApiArg, DealRequest> = {
  name: 'deals',
  defaults: {
    title: '',
    contactId: null,
    contactName: null,
    pipelineId: '',
    stageId: '',
    stageEnteredAt: '',
    value: '0',
    currency: 'USD',
    status: 'open',
    lostReason: '',
    hasOpenTask: false,
    closeDate: null,
    ownerId: null,
    customValues: {},
  },
  getLabel: (deal) => deal.title,
  filters: {
    custom: matchesConditions,
    search: (deal, search) => includesText(deal.title, search),
  },
  orderings: { ...TIMESTAMP_ORDERINGS, stageEnteredAt: (deal) => deal.stageEnteredAt },
  defaultOrdering: '-updatedAt',
  isRestorable: true,
  formRoute: 'DealForm',
  fieldLabelsKey: 'deals.fields',
  workingSet: {
    roles: TEAM_ROLES,
    maxCount: 500,
    getParams: (ownerId) => ({ ownerId, status: 'open', ordering: '-updatedAt' }),
  },
};
