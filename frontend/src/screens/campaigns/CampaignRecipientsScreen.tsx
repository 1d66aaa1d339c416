import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FUNNEL_STATS, OUTCOME_STATS } from '../../components/campaigns/CampaignStats';
import { renderRecipientRow } from '../../components/campaigns/RecipientRow';
import { ChipRow } from '../../components/common/ChipRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../navigation/routes';
import { campaignsResource, type StatName } from '../../resources/campaigns';
import type { CampaignRecipient } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';

export default function CampaignRecipientsScreen() {
  const { t } = useTranslation();
  const { id, stat: initialStat } = useRouteParams<'CampaignRecipients'>();
  const campaign = useRecord(campaignsResource, id).data;
  const [typedSearch, setTypedSearch] = useState('');
  const [filter, setFilter] = useState<StatName | 'total'>(initialStat ?? 'total');
  const search = useDebouncedValue(typedSearch.trim()) || undefined;
  const stat = filter === 'total' ? undefined : filter;
  const list = usePagedList<CampaignRecipient>(`/campaigns/${id}/recipients`, { stat, search });
  const stats = campaign?.stats ?? campaignsResource.defaults.stats;
  const statNames = [
    ...FUNNEL_STATS[campaign?.channel ?? 'email'],
    ...OUTCOME_STATS.map(({ name }) => name),
    'pending' as const,
  ];
  // The stat that opened the screen comes right after All, so that its chip is in view.
  const filters = new Set([
    'total' as const,
    ...statNames.filter((name) => name === initialStat),
    ...statNames.filter((name) => stats[name] > 0),
  ]);
  const filterOptions = [...filters].map((value) => ({
    value,
    label: `${t(`campaigns.stats.${value}`)} ${formatNumber(stats[value])}`,
  }));
  return (
    <Screen
      title={t('campaigns.recipients')}
      subtitle={campaign?.name}
      headerContent={
        <SearchField
          value={typedSearch}
          placeholder={t('campaigns.searchRecipients')}
          onChange={setTypedSearch}
        />
      }
    >
      {campaign && <ChipRow options={filterOptions} value={filter} onChange={setFilter} />}
      <PagedList
        key={filter}
        list={list}
        renderRow={renderRecipientRow}
        empty={{
          icon: 'account-multiple-outline',
          title: t('campaigns.noRecipients'),
          message: t('campaigns.noRecipientsMessage'),
        }}
        onClearFilters={search !== undefined && (() => setTypedSearch(''))}
      />
    </Screen>
  );
}
