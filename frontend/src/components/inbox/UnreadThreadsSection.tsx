import { useTranslation } from 'react-i18next';

import type { HomeSlotProps } from '../../features/types';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { threadsResource } from '../../resources/threads';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { ThreadRow } from './ThreadRow';

const MAX_ROW_COUNT = 3;

/** The latest unread threads. With none, it renders nothing and sends no request. */
export default function UnreadThreadsSection({ home }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const skip = !home.unreadThreadCount;
  const { items } = useRecordList(
    threadsResource,
    { unread: true, limit: MAX_ROW_COUNT },
    { skip },
  );
  if (skip || items.length === 0) return null;
  const openInbox = () => navigation.navigate('Tabs', { screen: 'Inbox' });
  return (
    <Section title={t('inbox.unread')} action={{ label: t('inbox.title'), onPress: openInbox }}>
      <Card>
        {items.slice(0, MAX_ROW_COUNT).map((thread) => (
          <ThreadRow key={thread.id} thread={thread} />
        ))}
      </Card>
    </Section>
  );
}
