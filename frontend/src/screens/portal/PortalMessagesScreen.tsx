import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { MessageList } from '../../components/inbox/MessageList';
import { ClientComposer } from '../../components/portal/ClientComposer';
import { ClientMessageBubble } from '../../components/portal/ClientMessageBubble';
import { usePortalHome } from '../../components/portal/usePortalHome';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { usePagedList } from '../../hooks/usePagedList';
import { api, type ClientMessage } from '../../services/generated/api';

const renderMessage = (message: ClientMessage) => <ClientMessageBubble message={message} />;

export default function PortalMessagesScreen() {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const list = usePagedList<ClientMessage>('/portal/messages', {});
  const isFocused = useIsFocused();
  const unreadCount = usePortalHome().data?.unreadMessageCount ?? 0;
  const [markRead] = api.usePortalReadMarkCreateMutation();
  useEffect(() => {
    if (isFocused && unreadCount > 0) void markRead();
  }, [isFocused, unreadCount, markRead]);
  return (
    <Screen title={t('portal.messages')} subtitle={organization.name} footer={<ClientComposer />}>
      <MessageList
        {...{ list, renderMessage }}
        empty={
          <EmptyState
            icon="forum-outline"
            title={t('inbox.noMessages')}
            message={t('portal.noMessagesMessage', { name: organization.name })}
          />
        }
      />
    </Screen>
  );
}
