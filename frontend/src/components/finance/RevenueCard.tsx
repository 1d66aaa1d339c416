import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { CurrencySummary } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatShortMoney } from '../../utils/money';
import { BarChart } from '../common/BarChart';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';
import { Text } from '../common/Text';
import { HeadlineAmount } from './HeadlineAmount';

interface RevenueCardProps {
  label: string;
  summary: CurrencySummary;
  /** Every currency in use. With more than one, the card offers a choice. */
  summaries: CurrencySummary[];
  onSelectCurrency(currency: string): void;
}

export function RevenueCard({ label, summary, summaries, onSelectCurrency }: RevenueCardProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { currency } = summary;
  const hasRevenue = summary.months.some(({ revenue }) => Number(revenue) !== 0);
  const currencyLabel = t('finance.fields.currency');
  return (
    <Card variant="padded">
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="secondary">{label}</Text>
          <HeadlineAmount text={formatShortMoney(summary.revenue, currency)} />
        </View>
        {summaries.length > 1 && (
          <Chip
            label={currency}
            trailingIcon="menu-down"
            accessibilityLabel={`${currencyLabel}: ${currency}`}
            onPress={sheet.open}
          />
        )}
      </View>
      {!hasRevenue && <Text variant="secondary">{t('finance.report.noRevenue')}</Text>}
      {hasRevenue && summary.months.length > 1 && (
        <BarChart
          bars={summary.months.map(({ month, revenue }) => ({
            key: month,
            label: moment(month, 'YYYY-MM').format('MMM'),
            value: Number(revenue),
            valueLabel: formatShortMoney(revenue, currency),
          }))}
        />
      )}
      <OptionSheet
        {...sheet.props}
        title={currencyLabel}
        options={summaries.map((each) => ({
          value: each.currency,
          label: each.currency,
          description: formatShortMoney(each.revenue, each.currency),
        }))}
        value={currency}
        onSelect={onSelectCurrency}
      />
    </Card>
  );
}
