import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { TabStrip } from '../../components/common/TabStrip';
import { ActivityReport } from '../../components/reports/ActivityReport';
import { ForecastReport } from '../../components/reports/ForecastReport';
import { FunnelReport } from '../../components/reports/FunnelReport';
import { LeadsReport } from '../../components/reports/LeadsReport';
import { OutcomesReport } from '../../components/reports/OutcomesReport';
import { PipelineChip } from '../../components/reports/PipelineChip';
import { RangeChip } from '../../components/reports/RangeChip';
import { usePipelines } from '../../hooks/usePipelines';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import {
  formatRange,
  PAST_PRESETS,
  type RangeChoice,
  type RangePreset,
  resolvePastRange,
  resolveRange,
} from '../../utils/dateRanges';

type Direction = 'past' | 'future';

const PRESETS: Record<Direction, RangePreset[]> = {
  past: PAST_PRESETS,
  future: [
    'next30Days',
    'thisMonth',
    'nextMonth',
    'thisQuarter',
    'nextQuarter',
    'next6Months',
    'thisYear',
  ],
};

/** `pipelines` says whether a report covers exactly one pipeline, one or all, or has no deals. */
const REPORTS = {
  funnel: { Report: FunnelReport, direction: 'past', pipelines: 'one' },
  forecast: { Report: ForecastReport, direction: 'future', pipelines: 'any' },
  outcomes: { Report: OutcomesReport, direction: 'past', pipelines: 'any' },
  leads: { Report: LeadsReport, direction: 'past', pipelines: 'none' },
  activity: { Report: ActivityReport, direction: 'past', pipelines: 'none' },
} as const;

type ReportName = keyof typeof REPORTS;

export default function ReportsScreen() {
  const { t } = useTranslation();
  const [name, setName] = useState<ReportName>('funnel');
  const [choices, setChoices] = useState<Record<Direction, RangeChoice>>({
    past: 'last6Months',
    future: 'next6Months',
  });
  const [chosenPipelineId, setPipelineId] = useState<string>();
  const pipelines = usePipelines().items;
  const { Report, direction, pipelines: scope } = REPORTS[name];
  const resolveChoice = direction === 'past' ? resolvePastRange : resolveRange;
  const range = resolveChoice(choices[direction]);
  // Given no pipeline, the server draws the funnel of the first one.
  const pipelineId = pipelines.find(({ id }) => id === chosenPipelineId)?.id;
  return (
    <Screen title={t('reports.title')} subtitle={formatRange(range)}>
      <TabStrip
        options={(Object.keys(REPORTS) as ReportName[]).map((value) => ({
          value,
          label: t(`reports.tabs.${value}`),
        }))}
        value={name}
        onChange={setName}
      />
      <View style={[layout.wrap, styles.filters]}>
        <RangeChip
          presets={PRESETS[direction]}
          value={choices[direction]}
          resolveRange={resolveChoice}
          onChange={(choice) => setChoices({ ...choices, [direction]: choice })}
        />
        {scope !== 'none' && pipelines.length > 1 && (
          <PipelineChip
            pipelines={pipelines}
            allowsAll={scope === 'any'}
            value={scope === 'one' ? (pipelineId ?? pipelines[0]?.id) : pipelineId}
            onChange={setPipelineId}
          />
        )}
      </View>
      <Report key={`${range.from} ${range.to} ${pipelineId}`} {...{ range, pipelineId }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
