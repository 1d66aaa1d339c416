import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import {
  type ForecastReport as Forecast,
  type Money,
  type ReportsForecastDealsListApiArg,
  type WeightedFigure,
} from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatCompactMoney, formatTotals } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { BarRow } from './BarRow';
import { formatFigure, formatPeriod, formatRate } from './format';
import { Headline } from './Headline';
import { PeriodChart } from './PeriodChart';

export interface ForecastChartsProps {
  forecast: Forecast;
  onOpen(title: string, query?: ReportsForecastDealsListApiArg): void;
}

/** The bars show one currency at a time. The text beside them lists every currency. */
export function ForecastCharts({ forecast, onOpen }: ForecastChartsProps) {
  const { t } = useTranslation();
  const { total, periods, stages } = forecast;
  const [chosenCurrency, setCurrency] = useState(useWorkspace().organization.currency);
  const currencies = total.totals.map((each) => each.currency);
  const currency = (currencies.includes(chosenCurrency) ? null : currencies[0]) ?? chosenCurrency;
  const getAmount = (amounts: Money[]) =>
    Number(amounts.find((each) => each.currency === currency)?.amount ?? 0);
  const formatWeighted = ({ weighted }: WeightedFigure) =>
    formatTotals(weighted) || formatCompactMoney(0, currency);
  const describeFigure = (figure: WeightedFigure) =>
    joinDetails(t('deals.weighted', { amount: formatWeighted(figure) }), formatFigure(figure));
  const showsPipelineNames = new Set(stages.map((each) => each.pipelineName)).size > 1;
  const maxAmount = Math.max(...stages.map(({ weighted }) => getAmount(weighted)));

  const header = (
    <>
      <Headline
        label={t('reports.forecast.weighted')}
        value={formatWeighted(total)}
        caption={formatFigure(total)}
        onPress={() => onOpen(t('reports.tabs.forecast'))}
      />
      {currencies.length > 1 && (
        <View style={layout.wrap}>
          {currencies.map((code) => (
            <Chip
              key={code}
              label={code}
              isSelected={code === currency}
              onPress={() => setCurrency(code)}
            />
          ))}
        </View>
      )}
    </>
  );
  return (
    <>
      <PeriodChart
        header={header}
        periods={periods}
        unit={forecast.unit}
        initialPeriod={periods.find(({ count }) => count > 0)}
        legend={[t('reports.forecast.weightedPart'), t('reports.forecast.remainingPart')]}
        describePeriod={(period) => ({
          value: getAmount(period.totals),
          partValue: getAmount(period.weighted),
          valueLabel: formatCompactMoney(getAmount(period.weighted), currency),
          text: describeFigure(period),
        })}
        renderDetails={(period) => (
          <ListRow
            title={formatPeriod(period)}
            subtitle={describeFigure(period)}
            subtitleLines={0}
            hasChevron
            onPress={() => onOpen(t('reports.tabs.forecast'), { from: period.from, to: period.to })}
          />
        )}
      />
      <Section title={t('reports.forecast.byStage')}>
        <Card>
          {stages.map((stage) => (
            <BarRow
              key={stage.stageId}
              label={joinDetails(showsPipelineNames && stage.pipelineName, stage.name)}
              value={formatWeighted(stage)}
              caption={joinDetails(formatFigure(stage), formatRate(stage.probability / 100))}
              fraction={maxAmount && getAmount(stage.weighted) / maxAmount}
              onPress={() => onOpen(stage.name, { stageId: stage.stageId })}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
