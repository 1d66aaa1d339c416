import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation } from '../../navigation/routes';
import {
  api,
  type OutcomePeriod,
  type ReportsOutcomesDealsListApiArg,
} from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatCompactMoney, formatNumber, formatTotals } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { KpiCard } from '../common/KpiCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { BarRow } from './BarRow';
import { formatFigure, formatPeriod, formatRate } from './format';
import { Headline } from './Headline';
import { PeriodChart } from './PeriodChart';
import { ReportContent } from './ReportContent';
import type { ReportProps } from './types';

const OUTCOMES = [
  { status: 'won', icon: 'trophy-outline', tone: 'success' },
  { status: 'lost', icon: 'close-circle-outline', tone: 'error' },
] as const;

const countClosed = ({ won, lost }: Pick<OutcomePeriod, 'won' | 'lost'>) => won.count + lost.count;

export function OutcomesReport({ range, pipelineId }: ReportProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { ...range, pipelineId };
  const query = useCachedQuery(api.endpoints.reportsOutcomesRetrieve, params);
  const openDeals = (title: string, filters?: ReportsOutcomesDealsListApiArg) =>
    navigation.navigate('ReportDeals', { report: 'outcomes', title, ...params, ...filters });

  function describePeriod(period: OutcomePeriod) {
    const counts = { won: formatNumber(period.won.count), lost: formatNumber(period.lost.count) };
    const text = t('reports.outcomes.counts', counts);
    const value = countClosed(period);
    const valueLabel = value > 0 ? formatRate(period.won.count / value) : formatNumber(0);
    return { value, partValue: period.won.count, valueLabel, text };
  }

  function renderPeriodRows(period: OutcomePeriod) {
    const { from, to } = period;
    return OUTCOMES.map(({ status, icon, tone }) => (
      <ListRow
        key={status}
        leading={<Icon name={icon} color={tone} />}
        title={joinDetails(t(`deals.statuses.${status}`), formatPeriod(period))}
        subtitle={formatFigure(period[status])}
        subtitleLines={0}
        hasChevron
        onPress={() => openDeals(t(`reports.outcomes.${status}Title`), { status, from, to })}
      />
    ));
  }

  return (
    <ReportContent
      hasBarChart
      query={query}
      isEmpty={(report) => countClosed(report) === 0}
      empty={{
        icon: 'trophy-outline',
        title: t('reports.outcomes.empty'),
        message: t('reports.outcomes.emptyMessage'),
      }}
    >
      {(report) => (
        <>
          <View style={layout.wrap}>
            {OUTCOMES.map(({ status, icon, tone }) => (
              <KpiCard
                key={status}
                {...{ icon, tone }}
                value={formatNumber(report[status].count)}
                label={joinDetails(
                  t(`deals.statuses.${status}`),
                  formatTotals(report[status].totals, formatCompactMoney),
                )}
                onPress={() => openDeals(t(`reports.outcomes.${status}Title`), { status })}
              />
            ))}
          </View>
          <PeriodChart
            header={
              <Headline
                label={t('reports.outcomes.winRate')}
                value={formatRate(report.winRate ?? 0)}
                onPress={() => openDeals(t('reports.tabs.outcomes'))}
              />
            }
            periods={report.periods}
            unit={report.unit}
            initialPeriod={report.periods.filter((period) => countClosed(period) > 0).at(-1)}
            legend={[t('deals.statuses.won'), t('deals.statuses.lost')]}
            describePeriod={describePeriod}
            renderDetails={renderPeriodRows}
          />
          {report.reasons.length > 0 && (
            <Section title={t('reports.outcomes.reasons')}>
              <Card>
                {report.reasons.map(({ reason, count, totals }) => {
                  const label = reason || t('deals.noLostReason');
                  const filters = reason ? { lostReason: reason } : { noLostReason: true };
                  const share = count / report.lost.count;
                  return (
                    <BarRow
                      key={reason}
                      label={label}
                      value={formatNumber(count)}
                      caption={joinDetails(formatRate(share), formatTotals(totals))}
                      fraction={share}
                      onPress={() =>
                        openDeals(joinDetails(t('deals.statuses.lost'), label), filters)
                      }
                    />
                  );
                })}
              </Card>
            </Section>
          )}
        </>
      )}
    </ReportContent>
  );
}
