import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { ChipRow } from '../../components/common/ChipRow';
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
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/routes';
import { api, type CurrencySummary } from '../../services/generated/api';
import { resolvePastRange } from '../../utils/dateRanges';
import { formatMoney } from '../../utils/money';

const PERIODS = {
  recentMonths: 'last6Months',
  thisMonth: 'thisMonth',
  lastMonth: 'lastMonth',
  thisQuarter: 'thisQuarter',
  lastQuarter: 'lastQuarter',
  thisYear: 'thisYear',
  lastYear: 'lastYear',
} as const;

type Period = keyof typeof PERIODS;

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
  const [period, setPeriod] = useState<Period>('recentMonths');
  const [currency, setCurrency] = useState(useRouteParams<'FinanceReport'>()?.currency);
  const range = resolvePastRange(PERIODS[period]);
  const { data, error, refresh } = useCachedQuery(api.endpoints.financeSummaryRetrieve, range);
  const summaries = data?.currencies ?? [];
  const summary = findSummary(summaries, currency);
  const dates = [range.from, range.to].map((date) => moment(date).format('ll'));
  return (
    <Screen title={t('finance.report.title')} subtitle={dates.join(' – ')}>
      <ChipRow
        options={(Object.keys(PERIODS) as Period[]).map((value) => ({
          value,
          label: t(`finance.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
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
