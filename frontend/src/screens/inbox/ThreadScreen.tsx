import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { Composer } from '../../components/inbox/Composer';
import { MessageBubble } from '../../components/inbox/MessageBubble';
import { MessageList } from '../../components/inbox/MessageList';
import { SkeletonMessages } from '../../components/inbox/SkeletonMessages';
import { ThreadMenu } from '../../components/inbox/ThreadMenu';
import { useCallContact } from '../../components/inbox/useCallContact';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePagedList } from '../../hooks/usePagedList';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { getThreadTitle, threadsResource } from '../../resources/threads';
import { api, type Message, type Thread } from '../../services/generated/api';
import { formatPhone, joinDetails } from '../../utils/text';

function useMarkRead({ id, isUnread, lastMessageAt }: Thread): void {
  const isFocused = useIsFocused();
  const [markRead] = api.useThreadsReadCreateMutation();
  useEffect(() => {
    // This also reads the thread's notifications, so it runs for a thread that is not unread.
    if (isFocused) void markRead({ id });
  }, [markRead, id, isFocused, isUnread, lastMessageAt]);
}

function ThreadDetail({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { id, kind } = thread;
  const contact = useRecord(contactsResource, thread.contactId).data;
  const list = usePagedList<Message>(`/threads/${id}/messages`, {});
  const [createMessage] = api.useThreadsMessagesCreateMutation();
  const { updateRecord } = useRecordActions(threadsResource);
  const { startCall, callSheet } = useCallContact(contact);
  const menu = useDisclosure();
  const address = thread.channel === 'sms' ? formatPhone(thread.address) : thread.address;
  const title = getThreadTitle(thread);
  const subtitle = joinDetails(
    thread.channel === 'chat'
      ? t('inbox.modes.chat')
      : thread.subject || (address !== title && address),
    contact ? t('inbox.score', { score: contact.score }) : thread.subject && address,
  );
  const heading = {
    kind,
    channel: thread.channel,
    address: thread.address,
    subject: thread.subject,
  };
  useMarkRead(thread);

  return (
    <Screen
      title={(kind === 'team' ? '# ' : '') + title}
      subtitle={kind === 'external' ? subtitle : t(`inbox.kinds.${kind}`)}
      actions={[
        Boolean(contact?.phone) && {
          icon: 'phone-outline',
          label: t('contacts.call'),
          onPress: startCall,
        },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      footer={
        <Composer
          draftName={id}
          thread={thread}
          contact={contact}
          defaultMode={thread.channel}
          onSend={(messageInputRequest) => createMessage({ id, messageInputRequest }).unwrap()}
        />
      }
    >
      {thread.status === 'closed' && (
        <Notice
          isBanner
          tone="neutral"
          icon="check-circle-outline"
          message={t('inbox.closed')}
          action={{
            label: t('inbox.reopen'),
            onPress: () => void updateRecord(thread, { status: 'open' }),
          }}
        />
      )}
      <MessageList
        list={list}
        renderMessage={(message) => <MessageBubble message={message} thread={heading} />}
        empty={
          <EmptyState
            icon="forum-outline"
            title={t('inbox.noMessages')}
            message={t('inbox.writeFirst')}
          />
        }
      />
      <ThreadMenu {...menu.props} thread={thread} />
      {callSheet}
    </Screen>
  );
}

export default function ThreadScreen() {
  const { t } = useTranslation();
  const query = useRecord(threadsResource, useRouteParams<'Thread'>().id);
  return (
    <QueryScreen skeleton={<SkeletonMessages />} query={query} title={t('inbox.conversation')}>
      {(thread) => <ThreadDetail thread={thread} />}
    </QueryScreen>
  );
}
