import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { getThreadTitle } from '../../resources/threads';
import type { Thread } from '../../services/generated/api';
import { isolateLabel } from '../../utils/bidi';
import { CHANNEL_ICONS } from '../../utils/messages';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { ThreadAvatar } from './ThreadAvatar';
import { UnreadStamp } from './UnreadStamp';

interface ThreadRowProps {
  thread: Thread;
  /** Names the subject or the channel, since the screen already names the contact. */
  isOnContact?: boolean;
}

export function ThreadRow({ thread, isOnContact }: ThreadRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = thread.lastAuthorId === useWorkspace().user.id;
  const isNamedInTitle = thread.participantNames.length === 1;
  const author = isOwn
    ? isolateLabel(t('inbox.you'))
    : !isNamedInTitle && thread.lastAuthorName?.split(' ')[0];
  const text =
    thread.preview || t(thread.lastMessageStatus ? 'inbox.attachment' : 'inbox.noMessages');
  const subject = thread.channel === 'email' ? thread.subject : '';
  const preview = author ? `${author}: ${text}` : joinDetails(!isOnContact && subject, text);
  return (
    <ListRow
      title={isOnContact ? subject || t(`inbox.modes.${thread.channel}`) : getThreadTitle(thread)}
      isEmphasized={thread.isUnread}
      subtitle={
        thread.lastMessageStatus === 'failed' ? (
          <Text variant="secondary" color="error" numberOfLines={1}>
            {joinDetails(isolateLabel(t('inbox.statuses.failed')), text)}
          </Text>
        ) : (
          <SyncStatus recordId={thread.id}>{preview}</SyncStatus>
        )
      }
      leading={
        isOnContact ? (
          <IconTile icon={CHANNEL_ICONS[thread.channel]} tone="teal" />
        ) : (
          <ThreadAvatar thread={thread} />
        )
      }
      trailing={<UnreadStamp time={thread.lastMessageAt} isUnread={thread.isUnread} />}
      onPress={() => navigation.navigate('Thread', { id: thread.id })}
    />
  );
}
