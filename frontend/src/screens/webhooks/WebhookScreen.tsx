import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { PagedList } from '../../components/common/PagedList';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { DeliveryRow } from '../../components/webhooks/DeliveryRow';
import { WebhookSecret } from '../../components/webhooks/WebhookSecret';
import { WebhookSummary } from '../../components/webhooks/WebhookSummary';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import {
  api,
  useWebhooksDestroyMutation,
  useWebhooksSecretCreateMutation,
  useWebhooksTestCreateMutation,
  type Webhook,
  type WebhookDelivery,
  type WebhookWithSecret,
} from '../../services/generated/api';
import { layout } from '../../styles/layout';

const renderRow = (delivery: WebhookDelivery) => <DeliveryRow delivery={delivery} />;

function WebhookDetail({ webhook }: { webhook: Webhook }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const { runAction, runConfirmed, isRunning } = useConfirmedAction();
  const [createTest] = useWebhooksTestCreateMutation();
  const [createSecret] = useWebhooksSecretCreateMutation();
  const [destroyWebhook] = useWebhooksDestroyMutation();
  const [withSecret, setWithSecret] = useState<WebhookWithSecret>();
  const [status, setStatus] = useState<'failed'>();
  const { id, name } = webhook;
  const list = usePagedList<WebhookDelivery>('/webhook-deliveries', { webhookId: id, status });

  function replaceSecret(): void {
    const question = {
      title: t('webhooks.secret.replaceTitle'),
      message: t('webhooks.secret.replaceMessage'),
      confirmLabel: t('webhooks.secret.replace'),
    };
    void runConfirmed(question, () => createSecret({ id }).unwrap().then(setWithSecret));
  }

  function deleteWebhook(): void {
    const question = {
      title: t('common.deleteTitle', { name }),
      message: t('webhooks.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    const destroyAndLeave = () => destroyWebhook({ id }).unwrap().then(navigation.goBack);
    void runConfirmed(question, destroyAndLeave, t('webhooks.deleted'));
  }

  if (withSecret) {
    return <WebhookSecret webhook={withSecret} onDone={() => setWithSecret(undefined)} />;
  }
  const filterAction = status
    ? { label: t('webhooks.showAll'), onPress: () => setStatus(undefined) }
    : { label: t('webhooks.showFailed'), onPress: () => setStatus('failed') };
  return (
    <Screen
      title={name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('webhooks.edit'),
          onPress: () => navigation.navigate('WebhookForm', { id }),
        },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      footer={
        webhook.isEnabled && (
          <Button
            icon="send-outline"
            label={t('webhooks.sendTest')}
            isLoading={isRunning}
            style={layout.fill}
            onPress={() => void runAction(() => createTest({ id }).unwrap().then(list.refresh))}
          />
        )
      }
    >
      <PagedList
        header={
          <View style={layout.stack}>
            <WebhookSummary webhook={webhook} />
            <Section
              title={t('webhooks.deliveries')}
              action={status || list.items.length > 0 ? filterAction : undefined}
            />
          </View>
        }
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'send-clock-outline',
          title: t('webhooks.noDeliveries'),
          message: t('webhooks.noDeliveriesMessage'),
        }}
        onClearFilters={status && filterAction.onPress}
      />
      <MenuSheet {...menu.props} title={name}>
        <MenuRow icon="key-change" title={t('webhooks.secret.replace')} onPress={replaceSecret} />
        <MenuRow
          isDestructive
          icon="delete-outline"
          title={t('common.delete')}
          onPress={deleteWebhook}
        />
      </MenuSheet>
    </Screen>
  );
}

export default function WebhookScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'Webhook'>();
  const query = useCachedQuery(api.endpoints.webhooksRetrieve, { id });
  return (
    <QueryScreen
      skeleton={<SkeletonSections summaryRowCount={3} rowCounts={[4]} />}
      query={query}
      title={t('webhooks.webhook')}
    >
      {(webhook) => <WebhookDetail webhook={webhook} />}
    </QueryScreen>
  );
}
