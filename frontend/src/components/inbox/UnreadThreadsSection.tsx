import { useTranslation } from 'react-i18next';

import type { HomeSlotProps } from '../../features/types';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { useAppNavigation } from '../../navigation/routes';
import { threadsResource } from '../../resources/threads';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { ThreadRow } from './ThreadRow';

const MAX_ROW_COUNT = 3;
const PARAMS = { unread: true };

/** The latest unread threads. With none, it renders nothing. */
export default function UnreadThreadsSection({ home, requestedAt }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A Home that an earlier release cached has no `unreadThreads`, so the cached threads are listed.
  const rows = home.unreadThreads ?? undefined;
  const threads = useMergedRecords(threadsResource, PARAMS, rows, requestedAt);
  if (!home.unreadThreadCount || threads.length === 0) return null;
  const openInbox = () => navigation.navigate('Tabs', { screen: 'Inbox' });
  return (
    <Section title={t('inbox.unread')} action={{ label: t('inbox.title'), onPress: openInbox }}>
      <Card>
        {threads.slice(0, MAX_ROW_COUNT).map((thread) => (
          <ThreadRow key={thread.id} thread={thread} />
        ))}
      </Card>
    </Section>
  );
}
