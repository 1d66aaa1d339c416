import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { MemberRow } from '../../components/settings/MemberRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import type { Member } from '../../services/generated/api';
import { ADMIN_ROLES } from '../../utils/roles';

const renderMember = (member: Member) => <MemberRow key={member.id} member={member} />;

export default function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useWorkspace();
  const [search, setSearch] = useState('');
  const list = usePagedList<Member>('/members', { search: useDebouncedValue(search.trim()) });
  return (
    <Screen
      title={t('settings.members.title')}
      headerContent={
        <SearchField
          value={search}
          placeholder={t('settings.members.search')}
          onChange={setSearch}
        />
      }
      fab={
        ADMIN_ROLES.includes(role) && {
          label: t('settings.members.invite'),
          accessibilityLabel: t('settings.members.inviteTitle'),
          onPress: () => navigation.navigate('InviteMember'),
        }
      }
    >
      <PagedList
        list={list}
        renderRow={renderMember}
        empty={{ icon: 'account-group-outline', title: t('settings.members.empty') }}
        onClearFilters={search !== '' && (() => setSearch(''))}
      />
    </Screen>
  );
}
