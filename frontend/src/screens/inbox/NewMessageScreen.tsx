import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { Composer } from '../../components/inbox/Composer';
import { ThreadRow } from '../../components/inbox/ThreadRow';
import { useMailbox } from '../../components/inbox/useMailbox';
import { useRecord } from '../../hooks/useRecord';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { threadsResource } from '../../resources/threads';
import { api, type Contact, type MessageInputRequest } from '../../services/generated/api';
import { formatPhone, joinDetails } from '../../utils/text';

const EARLIER_THREAD_COUNT = 5;

function NewMessage({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { channel } = useRouteParams<'NewMessage'>();
  const [createThread] = api.useThreadsCreateMutation();
  const threads = useRecordList(threadsResource, { contactId: contact.id }).items;
  const hasEmailProvider = useMailbox().data?.emailAddress !== '';
  const prefersEmail = !contact.phone || (contact.email !== '' && hasEmailProvider);

  async function startThread(message: MessageInputRequest): Promise<void> {
    const threadInputRequest = {
      ...message,
      channel: message.channel ?? 'email',
      contactId: contact.id,
    };
    const { id } = await createThread({ threadInputRequest }).unwrap();
    if (navigation.isFocused()) navigation.replace('Thread', { id });
  }

  return (
    <Screen
      title={contact.displayName}
      subtitle={joinDetails(contact.email, formatPhone(contact.phone))}
      footer={
        <Composer
          draftName={contact.id}
          contact={contact}
          defaultMode={channel ?? (prefersEmail ? 'email' : 'sms')}
          onSend={startThread}
        />
      }
    >
      <ScrollContent>
        {threads.length > 0 ? (
          <Section title={t('inbox.earlier')}>
            <Card>
              {threads.slice(0, EARLIER_THREAD_COUNT).map((thread) => (
                <ThreadRow key={thread.id} thread={thread} isOnContact />
              ))}
            </Card>
          </Section>
        ) : (
          <EmptyState
            icon="message-text-outline"
            title={t('inbox.newMessage')}
            message={t('inbox.writeFirst')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export default function NewMessageScreen() {
  const { t } = useTranslation();
  const query = useRecord(contactsResource, useRouteParams<'NewMessage'>().contactId);
  return (
    <QueryScreen
      skeleton={<SkeletonSections rowCounts={[3]} />}
      query={query}
      title={t('inbox.newMessage')}
    >
      {(contact) => <NewMessage key={contact.id} contact={contact} />}
    </QueryScreen>
  );
}
