import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/common/Card';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonChart } from '../../components/common/SkeletonChart';
import { SkeletonText } from '../../components/common/SkeletonText';
import { AmountLine } from '../../components/finance/AmountLine';
import { CsvSection } from '../../components/finance/CsvSection';
import { findSummary } from '../../components/finance/documents';
import { RevenueCard } from '../../components/finance/RevenueCard';
import { ShareList } from '../../components/finance/ShareList';
import { RangeChip } from '../../components/reports/RangeChip';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/routes';
import { api, type CurrencySummary } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import {
  formatRange,
  PAST_PRESETS,
  type RangeChoice,
  resolvePastRange,
} from '../../utils/dateRanges';
import { formatMoney } from '../../utils/money';

function Breakdown({ summary }: { summary: CurrencySummary }) {
  const { t } = useTranslation();
  const { currency } = summary;
  return (
    <>
      <Card variant="padded">
        {(['revenue', 'taxCollected', 'expenses', 'profit'] as const).map((name) => (
          <AmountLine
            key={name}
            isTotal={name === 'profit'}
            label={t(`finance.report.${name}`)}
            value={formatMoney(summary[name], currency)}
          />
        ))}
      </Card>
      <ShareList
        title={t('finance.report.byAge')}
        shares={summary.aging.map(({ fromDay, toDay, amount }) => ({
          label: toDay
            ? t('finance.report.ageRange', { fromDay, count: toDay })
            : t('finance.report.ageOver', { count: fromDay - 1 }),
          amount,
        }))}
        total={summary.overdue}
        currency={currency}
        emptyMessage={t('finance.report.nothingOverdue')}
      />
      <ShareList
        title={t('finance.report.byCategory')}
        shares={summary.expenseCategories.map(({ category, amount }) => ({
          label: t(`finance.categories.${category}`),
          amount,
        }))}
        total={summary.expenses}
        currency={currency}
        emptyMessage={t('finance.report.noExpenses')}
      />
    </>
  );
}

export default function FinanceReportScreen() {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<RangeChoice>('last6Months');
  const [currency, setCurrency] = useState(useRouteParams<'FinanceReport'>()?.currency);
  const range = resolvePastRange(choice);
  const { data, error, refresh } = useCachedQuery(api.endpoints.financeSummaryRetrieve, range);
  const summaries = data?.currencies ?? [];
  const summary = findSummary(summaries, currency);
  return (
    <Screen title={t('finance.report.title')} subtitle={formatRange(range)}>
      <View style={[layout.wrap, styles.filters]}>
        <RangeChip
          presets={PAST_PRESETS}
          value={choice}
          resolveRange={resolvePastRange}
          onChange={setChoice}
        />
      </View>
      <ScrollContent onRefresh={refresh}>
        {summary && (
          <>
            <RevenueCard
              label={t('finance.report.revenue')}
              summary={summary}
              summaries={summaries}
              onSelectCurrency={setCurrency}
            />
            <Breakdown summary={summary} />
            <CsvSection {...range} />
          </>
        )}
        {!summary &&
          (error ? (
            <ErrorState error={error} onRetry={refresh} />
          ) : (
            <Skeleton>
              <SkeletonChart />
              <SkeletonText paragraphCount={1} />
            </Skeleton>
          ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
