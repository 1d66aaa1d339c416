import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/common/Chip';
import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { OptionSheet } from '../../components/common/OptionSheet';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { TabStrip } from '../../components/common/TabStrip';
import {
  type FinanceFilter,
  FinanceList,
  type FinanceTab,
} from '../../components/finance/FinanceList';
import { FinanceOverview } from '../../components/finance/FinanceOverview';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { EXPENSE_CATEGORIES } from '../../resources/expenses';
import { api } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { ADMIN_ROLES } from '../../utils/roles';

const TABS: FinanceTab[] = ['invoices', 'proposals', 'expenses'];
const CREATE_ACTIONS = {
  invoices: ['invoice', 'InvoiceForm'],
  proposals: ['proposal', 'ProposalForm'],
  expenses: ['expense', 'ExpenseForm'],
} as const;
const STATUS_FILTERS = {
  invoices: ['draft', 'unpaid', 'overdue', 'paid', 'void'],
  proposals: ['draft', 'sent', 'accepted', 'declined'],
} as const;

export default function FinanceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useWorkspace();
  const initialFilter = useRouteParams<'Finance'>()?.filter;
  const [{ tab, filter }, setView] = useState<{ tab: FinanceTab; filter?: FinanceFilter }>({
    tab: 'invoices',
    filter: initialFilter,
  });
  /** Undefined while the search field is hidden. */
  const [search, setSearch] = useState<string>();
  const [currency, setCurrency] = useState<string>();
  const summaryQuery = useCachedQuery(api.endpoints.financeSummaryRetrieve, {});
  const menu = useDisclosure();
  const filterSheet = useDisclosure();
  const isSearching = search !== undefined;
  const [noun, formRoute] = CREATE_ACTIONS[tab];
  const filterOptions: { value: FinanceFilter; label: string }[] =
    tab === 'expenses'
      ? EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`finance.categories.${value}`) }))
      : STATUS_FILTERS[tab].map((value) => ({ value, label: t(`finance.statuses.${value}`) }));
  const filterLabel = filterOptions.find(({ value }) => value === filter)?.label;

  const renderHeader = (hasListError: boolean) => (
    <>
      {!isSearching && (
        <FinanceOverview
          query={summaryQuery}
          currency={currency}
          hasListError={hasListError}
          onSelectCurrency={setCurrency}
          onFilter={(value) => setView({ tab: 'invoices', filter: value })}
        />
      )}
      <TabStrip
        options={TABS.map((value) => ({ value, label: t(`finance.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => setView({ tab: value })}
      />
      {filterLabel && (
        <View style={layout.wrap}>
          <Chip
            isSelected
            label={filterLabel}
            trailingIcon="close"
            accessibilityLabel={t('common.removeItem', { label: filterLabel })}
            onPress={() => setView({ tab })}
          />
        </View>
      )}
    </>
  );
  return (
    <Screen
      title={t('finance.title')}
      actions={[
        isSearching
          ? {
              icon: 'magnify-close',
              label: t('finance.closeSearch'),
              onPress: () => setSearch(undefined),
            }
          : { icon: 'magnify', label: t('common.search'), onPress: () => setSearch('') },
        { icon: 'filter-variant', label: t('common.filter'), onPress: filterSheet.open },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      headerContent={
        isSearching && (
          <SearchField
            autoFocus
            value={search}
            placeholder={t(`finance.search.${tab}`)}
            onChange={setSearch}
          />
        )
      }
      fab={{
        label: t(`finance.${noun}.name`),
        accessibilityLabel: t(`finance.${noun}.new`),
        onPress: () => navigation.navigate(formRoute),
      }}
    >
      <FinanceList
        {...{ tab, filter, renderHeader }}
        search={search?.trim() ?? ''}
        onRefresh={summaryQuery.refresh}
        onClearFilters={() => {
          setSearch(undefined);
          setView({ tab });
        }}
      />
      <OptionSheet<FinanceFilter | undefined>
        {...filterSheet.props}
        title={t(`finance.tabs.${tab}`)}
        options={[{ value: undefined, label: t('common.all') }, ...filterOptions]}
        value={filter}
        onSelect={(value) => setView({ tab, filter: value })}
      />
      <MenuSheet {...menu.props} title={t('finance.title')}>
        <MenuRow
          icon="chart-box-outline"
          title={t('finance.report.title')}
          subtitle={t('finance.report.help')}
          onPress={() => navigation.navigate('FinanceReport', { currency })}
        />
        <MenuRow
          icon="bookmark-outline"
          title={t('finance.catalog.title')}
          subtitle={t('finance.catalog.help')}
          onPress={() => navigation.navigate('Catalog')}
        />
        {ADMIN_ROLES.includes(role) && (
          <MenuRow
            icon="cog-outline"
            title={t('finance.settings.title')}
            subtitle={t('finance.settings.help')}
            onPress={() => navigation.navigate('FinanceSettings')}
          />
        )}
      </MenuSheet>
    </Screen>
  );
}
