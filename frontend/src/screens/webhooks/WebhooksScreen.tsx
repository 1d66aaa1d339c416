import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { WebhookRow } from '../../components/webhooks/WebhookRow';
import { hasRowsOrError, usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import type { Webhook } from '../../services/generated/api';

const renderRow = (webhook: Webhook) => <WebhookRow webhook={webhook} />;

export default function WebhooksScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = usePagedList<Webhook>('/webhooks', {});
  const label = t('webhooks.create');
  const onPress = () => navigation.navigate('WebhookForm');
  const fab = { label: t('webhooks.webhook'), accessibilityLabel: label, onPress };
  return (
    <Screen title={t('webhooks.title')} fab={hasRowsOrError(list) && fab}>
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'webhook',
          title: t('webhooks.empty'),
          message: t('webhooks.emptyMessage'),
          action: { icon: 'plus', label, onPress },
        }}
      />
    </Screen>
  );
}
