import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SyncStatus } from '../../components/common/SyncStatus';
import { Text } from '../../components/common/Text';
import { formatRate, formatUnitPrice } from '../../components/finance/lines';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { catalogItemsResource } from '../../resources/catalogItems';
import type { CatalogItem } from '../../services/generated/api';

function CatalogRow({ item }: { item: CatalogItem }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currency } = useWorkspace().organization;
  const tax =
    Number(item.taxRate) > 0
      ? t('finance.lines.taxOf', { rate: formatRate(item.taxRate) })
      : t('finance.lines.noTax');
  return (
    <ListRow
      title={item.desc}
      titleLines={2}
      subtitle={<SyncStatus recordId={item.id}>{tax}</SyncStatus>}
      trailing={<Text variant="action">{formatUnitPrice(item.unitPrice, currency)}</Text>}
      onPress={() => navigation.navigate('CatalogItemForm', { id: item.id })}
    />
  );
}

const renderRow = (item: CatalogItem) => <CatalogRow item={item} />;

export default function CatalogScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const list = useRecordList(catalogItemsResource, { search: search.trim() });
  const label = t('finance.catalog.new');
  const addItem = () => navigation.navigate('CatalogItemForm');
  return (
    <Screen
      title={t('finance.catalog.title')}
      headerContent={
        <SearchField value={search} placeholder={t('common.search')} onChange={setSearch} />
      }
      fab={
        list.items.length > 0 && {
          label: t('finance.lines.item'),
          accessibilityLabel: label,
          onPress: addItem,
        }
      }
    >
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'bookmark-outline',
          title: t('finance.empty.catalog.title'),
          message: t('finance.empty.catalog.message'),
          action: { label, icon: 'plus', onPress: addItem },
        }}
        onClearFilters={search !== '' && (() => setSearch(''))}
      />
    </Screen>
  );
}
