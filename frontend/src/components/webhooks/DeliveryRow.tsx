import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { WebhookDelivery } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { getDeliveryStatus } from './deliveryStatus';
import { getEventName } from './eventNames';

export function DeliveryRow({ delivery }: { delivery: WebhookDelivery }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, tone, icon } = getDeliveryStatus(delivery, t);
  return (
    <ListRow
      title={getEventName(delivery.eventType)}
      subtitle={formatDateTime(delivery.createdAt)}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Pill label={label} tone={tone} />}
      onPress={() => navigation.navigate('WebhookDelivery', { id: delivery.id })}
    />
  );
}
