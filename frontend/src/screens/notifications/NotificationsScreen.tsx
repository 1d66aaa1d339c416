import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import { api, type Notification } from '../../services/generated/api';

const renderRow = (notification: Notification) => <NotificationRow notification={notification} />;

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runAction } = useOnlineAction();
  const [markAllRead] = api.useNotificationsReadAllCreateMutation();
  const [filter, setFilter] = useState('all');
  const list = usePagedList<Notification>(
    '/notifications',
    filter === 'all' ? {} : { unread: true },
  );
  const count = useCachedQuery(api.endpoints.notificationsUnreadCountRetrieve, undefined).data
    ?.count;
  const filterOptions = [
    { value: 'all', label: t('common.all') },
    { value: 'unread', label: t('inbox.unread') },
  ];
  return (
    <Screen
      title={t('notifications.title')}
      subtitle={count ? t('inbox.unreadCount', { count }) : undefined}
      actions={[
        Boolean(count) && {
          icon: 'check-all',
          label: t('notifications.markAllRead'),
          onPress: () => void runAction(() => markAllRead().unwrap()),
        },
        {
          icon: 'cog-outline',
          label: t('notifications.settings'),
          onPress: () => navigation.navigate('NotificationSettings'),
        },
      ]}
    >
      <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'bell-check-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
