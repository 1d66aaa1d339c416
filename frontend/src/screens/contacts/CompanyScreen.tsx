import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorNotice } from '../../components/common/ErrorNotice';
import { KpiCard } from '../../components/common/KpiCard';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SkeletonKpis } from '../../components/common/SkeletonKpis';
import { TabStrip } from '../../components/common/TabStrip';
import { ContactRow } from '../../components/contacts/ContactRow';
import { renderDealRow } from '../../components/deals/DealRow';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedList } from '../../hooks/usePagedList';
import { useRecordList } from '../../hooks/useRecordList';
import { useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { api, type Contact, type Deal, type Money } from '../../services/generated/api';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { layout } from '../../styles/layout';
import { formatCompactMoney, formatNumber, formatTotals } from '../../utils/money';
import { formatPhone, joinDetails } from '../../utils/text';

const renderContactRow = (contact: Contact) => (
  <ContactRow
    contact={contact}
    subtitle={joinDetails(contact.jobTitle, contact.email || formatPhone(contact.phone))}
  />
);

/** The contacts who have one company name, and their deals. */
export default function CompanyScreen() {
  const { t } = useTranslation();
  const { name } = useRouteParams<'Company'>();
  const { currency } = useWorkspace().organization;
  const [tab, setTab] = useState<'people' | 'deals'>('people');
  const summaryQuery = useCachedQuery(api.endpoints.companiesSummaryRetrieve, { name });
  const { data: summary, error: summaryError } = summaryQuery;
  const contacts = useRecordList(contactsResource, { company: name, ordering: 'name' });
  // A cached deal does not name its company, so this list has no local matcher.
  const deals = usePagedList<Deal>('/deals', { company: name });
  const list = tab === 'people' ? contacts : deals;
  const refresh = () => Promise.all([summaryQuery.refresh(), list.refresh()]);
  const formatAmounts = (totals: Money[]) =>
    formatTotals(totals.length > 0 ? totals : [{ amount: '0', currency }], formatCompactMoney);

  const header = (
    <>
      {!summary && !summaryError && <SkeletonKpis cardCount={3} />}
      {!summary && summaryError && !list.error && (
        <ErrorNotice error={summaryError} onRetry={refresh} />
      )}
      {summary && (
        <View style={layout.wrap}>
          <KpiCard
            icon="account-multiple"
            tone="info"
            value={formatNumber(summary.contactCount)}
            label={t('contacts.company.people')}
            onPress={() => setTab('people')}
          />
          <KpiCard
            icon="chart-line"
            tone="success"
            value={formatAmounts(summary.openTotals)}
            label={t('contacts.company.open')}
            onPress={() => setTab('deals')}
          />
          <KpiCard
            icon="trophy-outline"
            tone="success"
            value={formatAmounts(summary.wonTotals)}
            label={t('contacts.company.won')}
            onPress={() => setTab('deals')}
          />
        </View>
      )}
      <TabStrip
        options={[
          { value: 'people', label: t('contacts.company.people') },
          { value: 'deals', label: t('home.search.types.deals') },
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen title={name} subtitle={t('contacts.fields.company')}>
      {tab === 'people' ? (
        <PagedList
          key={tab}
          header={header}
          list={{ ...contacts, refresh }}
          renderRow={renderContactRow}
          empty={{ icon: 'account-multiple-outline', title: t('contacts.company.noPeople') }}
        />
      ) : (
        <PagedList
          key={tab}
          header={header}
          list={{ ...deals, refresh }}
          renderRow={renderDealRow}
          empty={{
            icon: 'view-column-outline',
            title: t('deals.none'),
            message: t('contacts.company.noDeals'),
          }}
        />
      )}
    </Screen>
  );
}
