import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueryState } from '../../hooks/useCachedQuery';
import type { FinanceSummary } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatShortMoney } from '../../utils/money';
import { ErrorNotice } from '../common/ErrorNotice';
import { KpiCard } from '../common/KpiCard';
import { Skeleton } from '../common/Skeleton';
import { SkeletonChart } from '../common/SkeletonChart';
import { SkeletonKpis } from '../common/SkeletonKpis';
import { findSummary } from './documents';
import { RevenueCard } from './RevenueCard';

interface FinanceOverviewProps {
  query: QueryState<FinanceSummary>;
  currency: string | undefined;
  hasListError: boolean;
  onSelectCurrency(currency: string): void;
  onFilter(filter: 'unpaid' | 'overdue'): void;
}

export function FinanceOverview({
  query,
  currency,
  hasListError,
  onSelectCurrency,
  onFilter,
}: FinanceOverviewProps) {
  const { t } = useTranslation();
  const summaries = query.data?.currencies ?? [];
  const summary = findSummary(summaries, currency);
  if (!summary) {
    // The offline banner or the list's error state already gives the cause.
    if (query.error && (query.error.code === 'offline' || hasListError)) return null;
    return query.error ? (
      <ErrorNotice error={query.error} onRetry={query.refresh} />
    ) : (
      <Skeleton>
        <SkeletonChart />
        <SkeletonKpis cardCount={2} />
      </Skeleton>
    );
  }
  return (
    <>
      <RevenueCard
        label={t('finance.report.recentRevenue')}
        {...{ summary, summaries, onSelectCurrency }}
      />
      <View style={layout.wrap}>
        <KpiCard
          icon="clock-outline"
          tone="info"
          label={t('finance.report.outstanding')}
          value={formatShortMoney(summary.outstanding, summary.currency)}
          onPress={() => onFilter('unpaid')}
        />
        <KpiCard
          icon="alert-circle"
          tone={Number(summary.overdue) > 0 ? 'error' : 'neutral'}
          label={t('finance.report.overdue')}
          value={formatShortMoney(summary.overdue, summary.currency)}
          onPress={() => onFilter('overdue')}
        />
      </View>
    </>
  );
}
