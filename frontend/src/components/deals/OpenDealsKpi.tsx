import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { HomeSlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { formatCompactMoney, formatTotals } from '../../utils/money';
import { KpiCard } from '../common/KpiCard';

const MAX_SHORT_VALUE_LENGTH = 8;

export default function OpenDealsKpi({ home }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currency } = useWorkspace().organization;
  const value = formatTotals(home.openDeals?.totals ?? [], formatCompactMoney);
  return (
    <KpiCard
      icon="chart-line"
      tone="success"
      value={value || formatCompactMoney(0, currency)}
      hasLongValue={value.length > MAX_SHORT_VALUE_LENGTH}
      label={t('deals.openDeals')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Deals' })}
    />
  );
}
