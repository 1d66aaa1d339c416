import { useOpenRecord } from '../../hooks/useOpenRecord';
import { api, type Notification } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { UnreadStamp } from '../inbox/UnreadStamp';
import { getKindTile } from './kinds';

export function NotificationRow({ notification }: { notification: Notification }) {
  const { id, kind, resource, recordId, title, actorName } = notification;
  const getOpenHandler = useOpenRecord();
  const [markRead] = api.useNotificationsReadCreateMutation();
  const isUnread = notification.readAt === null;
  return (
    <ListRow
      title={title}
      isEmphasized={isUnread}
      subtitle={joinDetails(
        actorName && !title.includes(actorName) && actorName,
        notification.body,
      )}
      subtitleLines={3}
      leading={<IconTile {...getKindTile(kind)} />}
      trailing={<UnreadStamp time={notification.createdAt} isUnread={isUnread} />}
      onPress={() => {
        if (isUnread) void markRead({ id });
        if (recordId) getOpenHandler(resource, recordId)?.();
      }}
    />
  );
}
