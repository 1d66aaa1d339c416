import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { Webhook } from '../../services/generated/api';
import { normalizeServerUrl } from '../../utils/links';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { summarizeEvents } from './eventNames';

const TONES = { on: 'success', off: 'neutral', failing: 'error' } as const;

export function WebhookRow({ webhook }: { webhook: Webhook }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enabledStatus = webhook.isFailing ? 'failing' : 'on';
  const status = webhook.isEnabled ? enabledStatus : 'off';
  const host = normalizeServerUrl(webhook.url).replace(/^https?:\/\//, '');
  return (
    <ListRow
      title={webhook.name}
      subtitle={`${host}\n${summarizeEvents(webhook.eventTypes, t)}`}
      subtitleLines={3}
      leading={<IconTile icon="webhook" tone="teal" />}
      trailing={<Pill label={t(`webhooks.status.${status}`)} tone={TONES[status]} />}
      onPress={() => navigation.navigate('Webhook', { id: webhook.id })}
    />
  );
}
