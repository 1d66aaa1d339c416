import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { MenuSheet } from '../../components/common/MenuSheet';
import { OptionSheet } from '../../components/common/OptionSheet';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { ContactRow } from '../../components/contacts/ContactRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { hasSlotContent } from '../../features/registry';
import { Slot } from '../../features/Slot';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecordList } from '../../hooks/useRecordList';
import { useTagNames } from '../../hooks/useTagNames';
import { useAppNavigation } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { api, type Contact, type ContactsListApiArg } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';

const ORDERINGS = [
  { value: '-score', labelKey: 'contacts.sort.score', icon: 'fire' },
  { value: 'name', labelKey: 'contacts.sort.name', icon: 'sort-alphabetical-variant' },
  { value: '-updatedAt', labelKey: 'contacts.sort.recent', icon: 'history' },
] as const;
const TAG_PREFIX = 'tag:';

const renderRow = (contact: Contact) => <ContactRow contact={contact} />;

function getFilterParams(filter: string, userId: string): ContactsListApiArg {
  if (filter.startsWith(TAG_PREFIX)) return { tag: filter.slice(TAG_PREFIX.length) };
  return { hot: { hot: true }, mine: { ownerId: userId } }[filter] ?? {};
}

export default function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, role } = useWorkspace();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const [ordering, setOrdering] = useState<(typeof ORDERINGS)[number]['value']>('-score');
  const sortSheet = useDisclosure();
  const menu = useDisclosure();
  const filterParams = getFilterParams(filter, user.id);
  const list = useRecordList(contactsResource, {
    ...filterParams,
    ordering,
    search: search.trim(),
  });
  const count = useCachedQuery(api.endpoints.contactsCountRetrieve, filterParams).data?.count;
  const filterOptions = [
    { value: 'all', label: t('common.all') },
    { value: 'hot', label: t('contacts.hot') },
    { value: 'mine', label: t('common.mine') },
    ...useTagNames().map((tag) => ({ value: TAG_PREFIX + tag, label: tag })),
  ];
  const isFiltered = search !== '' || filter !== 'all';
  const hasControls = isFiltered || list.isLoading || list.items.length > 0;
  const addContact = () => navigation.navigate('ContactForm');

  function clearFilters(): void {
    setSearch('');
    setFilter('all');
  }

  return (
    <Screen
      title={t('contacts.title')}
      subtitle={count ? t('contacts.count', { count, number: formatNumber(count) }) : undefined}
      actions={[
        hasControls && { icon: 'sort', label: t('contacts.sort.title'), onPress: sortSheet.open },
        hasSlotContent('contactsMenu', role) && {
          icon: 'dots-vertical',
          label: t('common.moreActions'),
          onPress: menu.open,
        },
      ]}
      headerContent={
        hasControls && (
          <SearchField value={search} placeholder={t('contacts.search')} onChange={setSearch} />
        )
      }
      fab={
        hasControls && {
          label: t('contacts.contact'),
          accessibilityLabel: t('contacts.add'),
          onPress: addContact,
        }
      }
    >
      {hasControls && <ChipRow options={filterOptions} value={filter} onChange={setFilter} />}
      <PagedList
        key={`${filter} ${ordering}`}
        list={list}
        renderRow={renderRow}
        onClearFilters={isFiltered && clearFilters}
        empty={{
          icon: 'account-multiple-plus-outline',
          title: t('contacts.emptyTitle'),
          message: t('contacts.emptyMessage'),
          action: { label: t('contacts.add'), icon: 'plus', onPress: addContact },
          children: <Slot name="contactsEmptyAction" props={{}} />,
        }}
      />
      <OptionSheet
        {...sortSheet.props}
        title={t('contacts.sort.title')}
        options={ORDERINGS.map((option) => ({ ...option, label: t(option.labelKey) }))}
        value={ordering}
        onSelect={setOrdering}
      />
      <MenuSheet {...menu.props} title={t('contacts.title')}>
        <Slot name="contactsMenu" props={{}} />
      </MenuSheet>
    </Screen>
  );
}
