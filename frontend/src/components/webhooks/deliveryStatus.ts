import type { TFunction } from 'i18next';

import type { WebhookDelivery } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import type { IconName } from '../common/Icon';

interface DeliveryStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function getDeliveryStatus(delivery: WebhookDelivery, t: TFunction): DeliveryStatus {
  if (delivery.status === 'succeeded') {
    return { label: t('webhooks.status.delivered'), tone: 'success', icon: 'check' };
  }
  if (delivery.status === 'failed') {
    return { label: t('webhooks.status.failed'), tone: 'error', icon: 'alert-circle-outline' };
  }
  return delivery.failure
    ? { label: t('webhooks.status.retrying'), tone: 'warning', icon: 'refresh' }
    : { label: t('webhooks.status.sending'), tone: 'info', icon: 'clock-outline' };
}
