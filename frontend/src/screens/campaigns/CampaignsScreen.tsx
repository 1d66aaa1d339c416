import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { renderCampaignRow } from '../../components/campaigns/CampaignRow';
import { ChipRow } from '../../components/common/ChipRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { hasRowsOrError } from '../../hooks/usePagedList';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { campaignsResource } from '../../resources/campaigns';
import type { Campaign } from '../../services/generated/api';

const STATUSES = ['draft', 'scheduled', 'sent', 'sending', 'paused'] as const;

export default function CampaignsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Campaign['status'] | 'all'>('all');
  const status = filter === 'all' ? undefined : filter;
  const list = useRecordList(campaignsResource, { search: search.trim(), status });
  const isFiltered = search !== '' || status !== undefined;
  const isEmpty = !isFiltered && !list.isLoading && !hasRowsOrError(list);
  const addCampaign = () => navigation.navigate('CampaignForm');
  const filterOptions = [
    { value: 'all' as const, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`campaigns.statuses.${value}`) })),
  ];
  return (
    <Screen
      title={t('campaigns.title')}
      headerContent={
        !isEmpty && (
          <SearchField value={search} placeholder={t('campaigns.search')} onChange={setSearch} />
        )
      }
      fab={
        !isEmpty && {
          label: t('campaigns.campaign'),
          accessibilityLabel: t('campaigns.new'),
          onPress: addCampaign,
        }
      }
    >
      {!isEmpty && <ChipRow options={filterOptions} value={filter} onChange={setFilter} />}
      <PagedList
        key={filter}
        list={list}
        renderRow={renderCampaignRow}
        empty={{
          icon: 'bullhorn-outline',
          title: t('campaigns.emptyTitle'),
          message: t('campaigns.emptyMessage'),
          action: { label: t('campaigns.new'), icon: 'plus', onPress: addCampaign },
        }}
        onClearFilters={
          isFiltered &&
          (() => {
            setSearch('');
            setFilter('all');
          })
        }
      />
    </Screen>
  );
}
