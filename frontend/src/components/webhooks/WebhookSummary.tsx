import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useWebhooksPartialUpdateMutation, type Webhook } from '../../services/generated/api';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Switch } from '../common/Switch';
import { getEventName, summarizeEvents } from './eventNames';

export function WebhookSummary({ webhook }: { webhook: Webhook }) {
  const { t } = useTranslation();
  const [updateWebhook] = useWebhooksPartialUpdateMutation();
  const { runAction, isRunning } = useOnlineAction();
  const { id, disabledReason, eventTypes } = webhook;
  const setEnabled = (isEnabled: boolean) =>
    void runAction(() => updateWebhook({ id, patchedWebhookRequest: { isEnabled } }).unwrap());
  return (
    <>
      {disabledReason !== '' && (
        <Notice tone="warning" message={t(`webhooks.disabledReasons.${disabledReason}`)} />
      )}
      <Card>
        <ListRow
          icon="power"
          title={t('webhooks.isEnabled')}
          trailing={
            <Switch
              label={t('webhooks.isEnabled')}
              value={webhook.isEnabled}
              disabled={isRunning}
              onChange={setEnabled}
            />
          }
        />
        <DetailRow
          icon="link-variant"
          label={t('webhooks.url')}
          value={webhook.url}
          titleLines={3}
        />
        <DetailRow
          icon="lightning-bolt-outline"
          label={t('webhooks.events')}
          value={
            eventTypes.length > 1
              ? eventTypes.map(getEventName).join('\n')
              : summarizeEvents(eventTypes, t)
          }
          titleLines={6}
        />
      </Card>
    </>
  );
}
