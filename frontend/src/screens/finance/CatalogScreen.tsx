import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';
import { RecordListScreen } from '../../components/common/RecordListScreen';
import { SyncStatus } from '../../components/common/SyncStatus';
import { Text } from '../../components/common/Text';
import { formatRate, formatUnitPrice } from '../../components/finance/lines';
import { useWorkspace } from '../../contexts/WorkspaceContext';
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
  return (
    <RecordListScreen
      resource={catalogItemsResource}
      title={t('finance.catalog.title')}
      fab={{
        label: t('finance.catalog.item'),
        accessibilityLabel: t('finance.catalog.new'),
        onPress: () => navigation.navigate('CatalogItemForm'),
      }}
      empty={{
        icon: 'bookmark-outline',
        title: t('finance.empty.catalog.title'),
        message: t('finance.empty.catalog.message'),
      }}
      renderRow={renderRow}
    />
  );
}
