import { elideMergeFields } from '../components/mergeFields/template';
import { i18n } from '../i18n';
import type { Campaign, CampaignRequest, CampaignsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { includesText } from '../utils/text';

export type StatName = Exclude<keyof Campaign['stats'], 'total'>;

export const campaignsResource: Resource<Campaign, CampaignsListApiArg, CampaignRequest> = {
  name: 'campaigns',
  defaults: {
    name: '',
    channel: 'email',
    audienceTag: '',
    subject: '',
    body: '',
    status: 'draft',
    statusReason: '',
    statusMessage: '',
    scheduledAt: null,
    startedAt: null,
    finishedAt: null,
    stats: {
      total: 0,
      pending: 0,
      sent: 0,
      delivered: 0,
      opened: 0,
      clicked: 0,
      bounced: 0,
      unsubscribed: 0,
      failed: 0,
      unknown: 0,
      skipped: 0,
    },
  },
  getLabel: ({ name, subject }) =>
    name || elideMergeFields(subject) || i18n.t('campaigns.untitled'),
  filters: {
    search: ({ name, subject }, search) => includesText(`${name} ${subject}`, search),
  },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  isRestorable: true,
  formRoute: 'CampaignForm',
  fieldLabelsKey: 'campaigns.fields',
};
