import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonList } from '../../components/common/SkeletonList';
import { SkeletonText } from '../../components/common/SkeletonText';
import { getDeliveryStatus } from '../../components/webhooks/deliveryStatus';
import { getEventName } from '../../components/webhooks/eventNames';
import { PayloadSection } from '../../components/webhooks/PayloadSection';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRouteParams } from '../../navigation/routes';
import {
  api,
  useWebhookDeliveriesResendCreateMutation,
  type WebhookDelivery,
} from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

interface DeliveryDetailProps {
  delivery: WebhookDelivery;
  onRefresh(): Promise<unknown>;
}

function DeliveryDetail({ delivery, onRefresh }: DeliveryDetailProps) {
  const { t } = useTranslation();
  const [resendDelivery] = useWebhookDeliveriesResendCreateMutation();
  const { runAction, isRunning } = useOnlineAction();
  const { id, failure, attemptedAt, nextAttemptAt, responseStatus, durationMs } = delivery;
  const { label, tone, icon } = getDeliveryStatus(delivery, t);
  const cause = failure && t(`webhooks.failures.${failure}`, { status: responseStatus });
  const footer = (
    <Button
      icon="refresh"
      label={t('webhooks.resend')}
      isLoading={isRunning}
      style={layout.fill}
      onPress={() => void runAction(() => resendDelivery({ id }).unwrap(), t('webhooks.resent'))}
    />
  );
  return (
    <Screen
      title={getEventName(delivery.eventType)}
      subtitle={formatDateTime(delivery.createdAt)}
      footer={footer}
    >
      <ScrollContent onRefresh={onRefresh}>
        <Notice tone={tone} icon={icon} message={joinDetails(label, cause)} />
        {attemptedAt && (
          <Card>
            <DetailRow
              icon="history"
              label={t('webhooks.lastAttempt', { count: delivery.attemptCount })}
              value={formatDateTime(attemptedAt)}
            />
            {nextAttemptAt && (
              <DetailRow
                icon="clock-outline"
                label={t('webhooks.nextAttempt')}
                value={formatDateTime(nextAttemptAt)}
              />
            )}
            {responseStatus !== null && (
              <DetailRow
                icon="swap-horizontal"
                label={t('webhooks.response')}
                value={t('webhooks.responseSummary', { status: responseStatus, durationMs })}
              />
            )}
          </Card>
        )}
        <PayloadSection
          title={t('webhooks.requestBody')}
          text={JSON.stringify(JSON.parse(delivery.body), null, 2)}
        />
        {delivery.responseExcerpt !== '' && (
          <PayloadSection title={t('webhooks.responseBody')} text={delivery.responseExcerpt} />
        )}
      </ScrollContent>
    </Screen>
  );
}

export default function DeliveryScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'WebhookDelivery'>();
  const query = useCachedQuery(api.endpoints.webhookDeliveriesRetrieve, { id });
  return (
    <QueryScreen
      skeleton={
        <Skeleton>
          <SkeletonList rowCount={2} />
          <SkeletonText />
        </Skeleton>
      }
      query={query}
      title={t('webhooks.delivery')}
    >
      {(delivery) => <DeliveryDetail delivery={delivery} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
