import { ADMIN_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Webhooks: undefined;
    Webhook: { id: string };
    WebhookForm: { id?: string } | undefined;
    WebhookDelivery: { id: string };
  }
}

export const webhooksFeature: Feature = {
  dependentTags: { webhooks: ['webhook-deliveries'], 'webhook-deliveries': ['webhooks'] },
  screens: [
    {
      name: 'Webhooks',
      path: 'settings/webhooks',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/webhooks/WebhooksScreen').default,
    },
    {
      name: 'Webhook',
      path: 'settings/webhooks/:id',
      resourceName: 'webhooks',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/webhooks/WebhookScreen').default,
    },
    {
      name: 'WebhookForm',
      path: 'settings/webhook-form/:id?',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/webhooks/WebhookFormScreen').default,
    },
    {
      name: 'WebhookDelivery',
      path: 'settings/webhook-deliveries/:id',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/webhooks/DeliveryScreen').default,
    },
  ],
};
