import { i18n } from '../i18n';
import type { Call, CallRequest, CallsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';

export const CALL_OUTCOMES = ['connected', 'voicemail', 'no_answer', 'wrong_number'] as const;

export const callsResource: Resource<Call, CallsListApiArg, CallRequest> = {
  name: 'calls',
  defaults: {
    contactId: '',
    authorId: null,
    outcome: 'connected',
    durationMinutes: null,
    notes: '',
  },
  getLabel: (call) => i18n.t(`inbox.calls.events.${call.outcome}`),
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  formRoute: 'CallForm',
  fieldLabelsKey: 'inbox.fields',
};
