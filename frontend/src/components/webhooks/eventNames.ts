import type { TFunction } from 'i18next';

import { joinDetails } from '../../utils/text';
import { translateTerm } from '../settings/translateTerm';

export const ALL_EVENTS = '*';

export const getSubjectName = (eventType: string) =>
  translateTerm('settings.audit.subjects', eventType.split('.')[0] ?? '');

export const getVerbName = (eventType: string) =>
  translateTerm('settings.audit.verbs', eventType.split('.')[1] ?? '');

export const getEventName = (eventType: string) =>
  joinDetails(getSubjectName(eventType), getVerbName(eventType));

export function summarizeEvents(eventTypes: string[], t: TFunction): string {
  const [firstType] = eventTypes;
  if (firstType === undefined) return t('webhooks.workflowsOnly');
  if (firstType === ALL_EVENTS) return t('webhooks.allEvents');
  if (eventTypes.length === 1) return getEventName(firstType);
  return t('webhooks.eventCount', { count: eventTypes.length });
}
