import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { Notice } from '../../components/common/Notice';
import { OptionSheet } from '../../components/common/OptionSheet';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { NewThreadSheet } from '../../components/inbox/NewThreadSheet';
import { ThreadRow } from '../../components/inbox/ThreadRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMailbox } from '../../components/inbox/useMailbox';
import { hasRowsOrError } from '../../hooks/usePagedList';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { threadsResource } from '../../resources/threads';
import { api, type Thread, type ThreadsListApiArg } from '../../services/generated/api';
import { TEAM_ROLES } from '../../utils/roles';
import { joinDetails } from '../../utils/text';

const VIEWS = [
  { value: 'open', icon: 'inbox-outline', params: { status: 'open' } },
  { value: 'unread', icon: 'email-mark-as-unread', params: { unread: true } },
  {
    value: 'unassigned',
    icon: 'account-question-outline',
    params: { status: 'open', unassigned: true },
  },
  { value: 'closed', icon: 'check-circle-outline', params: { status: 'closed' } },
] as const;
const CHANNELS = ['email', 'sms', 'chat'] as const;

type Filter = 'all' | 'mine' | Thread['channel'];
type ViewName = (typeof VIEWS)[number]['value'];

const renderRow = (thread: Thread) => <ThreadRow thread={thread} />;

function getParams(
  view: ViewName,
  filter: Filter,
  search: string,
  userId: string,
): ThreadsListApiArg {
  // A search from the default view also finds closed threads.
  const viewParams =
    search && view === 'open' ? {} : VIEWS.find(({ value }) => value === view)?.params;
  const filterParams =
    filter === 'mine' ? { assigneeId: userId } : filter !== 'all' && { channel: filter };
  return { ...viewParams, ...filterParams, search };
}

export default function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, role } = useWorkspace();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [view, setView] = useState<ViewName>('open');
  const viewSheet = useDisclosure();
  const menu = useDisclosure();
  const newThreadSheet = useDisclosure();
  const list = useRecordList(threadsResource, getParams(view, filter, search.trim(), user.id));
  const count = useCachedQuery(api.endpoints.threadsUnreadCountRetrieve, undefined).data?.count;
  const mailboxError = useMailbox().data?.error;
  const isTeam = TEAM_ROLES.includes(role);
  const isFiltered = search !== '' || filter !== 'all' || view !== 'open';
  const filterOptions: { value: Filter; label: string }[] = [
    { value: 'all', label: t('common.all') },
    ...CHANNELS.map((value) => ({ value, label: t(`inbox.modes.${value}`) })),
    { value: 'mine', label: t('common.mine') },
  ];
  const openMailbox = () => navigation.navigate('Mailbox');

  function clearFilters(): void {
    setSearch('');
    setFilter('all');
    setView('open');
  }

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={joinDetails(
        view !== 'open' && t(`inbox.views.${view}`),
        Boolean(count) && t('inbox.unreadCount', { count }),
      )}
      actions={[
        isTeam && { icon: 'filter-variant', label: t('common.filter'), onPress: viewSheet.open },
        isTeam && { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      headerContent={
        <SearchField value={search} placeholder={t('inbox.search')} onChange={setSearch} />
      }
      fab={
        (isFiltered || hasRowsOrError(list)) && {
          label: t('inbox.message'),
          accessibilityLabel: t('inbox.newMessage'),
          onPress: newThreadSheet.open,
        }
      }
    >
      {mailboxError ? (
        <Notice
          isBanner
          tone="warning"
          message={t('inbox.mailbox.failing')}
          action={{ label: t('inbox.mailbox.details'), onPress: openMailbox }}
        />
      ) : null}
      {isTeam && <ChipRow options={filterOptions} value={filter} onChange={setFilter} />}
      <PagedList
        key={`${view} ${filter}`}
        list={list}
        renderRow={renderRow}
        onClearFilters={isFiltered && clearFilters}
        empty={{
          icon: 'inbox-outline',
          title: t('inbox.emptyTitle'),
          message: t(isTeam ? 'inbox.emptyMessage' : 'inbox.emptyChatMessage'),
          action: { label: t('inbox.newMessage'), icon: 'plus', onPress: newThreadSheet.open },
        }}
      />
      <NewThreadSheet {...newThreadSheet.props} />
      <OptionSheet
        {...viewSheet.props}
        title={t('inbox.show')}
        options={VIEWS.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`inbox.views.${value}`),
        }))}
        value={view}
        onSelect={setView}
      />
      <MenuSheet {...menu.props} title={t('inbox.title')}>
        <MenuRow
          icon="lightning-bolt-outline"
          title={t('inbox.savedReplies.title')}
          onPress={() => navigation.navigate('SavedReplies')}
        />
        <MenuRow icon="email-sync-outline" title={t('inbox.mailbox.title')} onPress={openMailbox} />
      </MenuSheet>
    </Screen>
  );
}
