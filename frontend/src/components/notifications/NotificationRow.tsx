import { useOpenRecord } from '../../hooks/useOpenRecord';
import { api, type Notification } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { UnreadStamp } from '../inbox/UnreadStamp';

const TILES_BY_KIND: Record<string, { icon: IconName; tone: Tone }> = {
  assignment: { icon: 'account-arrow-left', tone: 'info' },
  booking: { icon: 'calendar-check', tone: 'info' },
  campaign_stopped: { icon: 'bullhorn', tone: 'error' },
  form_submitted: { icon: 'form-select', tone: 'warning' },
  mention: { icon: 'at', tone: 'violet' },
  message_failed: { icon: 'message-alert', tone: 'error' },
  payment: { icon: 'cash-check', tone: 'success' },
  signature: { icon: 'draw-pen', tone: 'success' },
};
const DEFAULT_TILE = { icon: 'bell', tone: 'teal' } as const;

export function NotificationRow({ notification }: { notification: Notification }) {
  const { id, kind, resource, recordId } = notification;
  const getOpenHandler = useOpenRecord();
  const [markRead] = api.useNotificationsReadCreateMutation();
  const isUnread = notification.readAt === null;
  return (
    <ListRow
      title={notification.title}
      titleLines={2}
      isEmphasized={isUnread}
      subtitle={joinDetails(notification.actorName, notification.body)}
      subtitleLines={3}
      leading={<IconTile {...(TILES_BY_KIND[kind] ?? DEFAULT_TILE)} />}
      trailing={<UnreadStamp time={notification.createdAt} isUnread={isUnread} />}
      onPress={() => {
        if (isUnread) void markRead({ id });
        if (recordId) getOpenHandler(resource, recordId)?.();
      }}
    />
  );
}
