import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { ForecastReport } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { DateRange } from '../../utils/dateRanges';
import { type Bar, BarChart } from '../common/BarChart';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { formatAxisLabel, formatPeriod } from './format';

interface PeriodChartProps<Period> {
  header: ReactNode;
  periods: Period[];
  unit: ForecastReport['unit'];
  /** The period that is selected until the user touches one. */
  initialPeriod: Period | undefined;
  /** The names of each bar's `partValue` and of its remainder. */
  legend: [string, string];
  describePeriod(
    period: Period,
  ): Pick<Bar, 'value' | 'partValue' | 'valueLabel'> & { text: string };
  /** Renders the selected period's figures, as rows that open their records. */
  renderDetails(period: Period): ReactNode;
}

export function PeriodChart<Period extends DateRange>(props: PeriodChartProps<Period>) {
  const { header, periods, unit, initialPeriod, legend, describePeriod, renderDetails } = props;
  const palette = usePalette();
  const [selectedKey, setSelectedKey] = useState(initialPeriod?.from);
  const selectedPeriod = periods.find(({ from }) => from === selectedKey) ?? periods.at(-1);
  const bars = periods.map((period) => {
    const { text, ...values } = describePeriod(period);
    const accessibilityLabel = `${formatPeriod(period)}: ${text}`;
    return {
      ...values,
      key: period.from,
      label: formatAxisLabel(period, unit),
      accessibilityLabel,
    };
  });
  return (
    <Card variant="plain">
      <View style={[layout.padded, layout.stack]}>
        {header}
        <BarChart
          bars={bars}
          height={120}
          initialKey={selectedKey}
          onSelect={({ key }) => setSelectedKey(key)}
        />
        <View aria-hidden style={[layout.wrap, styles.legend]}>
          {legend.map((label, index) => (
            <View key={label} style={layout.row}>
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: index === 0 ? palette.primary : palette.outline },
                ]}
              />
              <Text variant="secondary">{label}</Text>
            </View>
          ))}
        </View>
      </View>
      <Divider bold />
      {selectedPeriod && renderDetails(selectedPeriod)}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.lg },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
