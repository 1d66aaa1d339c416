import { useTranslation } from 'react-i18next';

import type { HomeSlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { formatNumber } from '../../utils/money';
import { KpiCard } from '../common/KpiCard';

export default function OverdueInvoicesKpi({ home }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = home.overdueInvoiceCount ?? 0;
  return (
    <KpiCard
      hasLongLabel
      icon={count > 0 ? 'alert-circle' : 'check-circle'}
      tone={count > 0 ? 'error' : 'success'}
      value={formatNumber(count)}
      label={t('finance.overdueInvoices')}
      onPress={() => navigation.navigate('Finance', count > 0 ? { filter: 'overdue' } : undefined)}
    />
  );
}
