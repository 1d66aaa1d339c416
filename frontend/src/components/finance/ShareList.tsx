import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatMoney } from '../../utils/money';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface ShareListProps {
  title: string;
  shares: { label: string; amount: string }[];
  total: string;
  currency: string;
  emptyMessage: string;
}

/** Breaks an amount down, with a bar for each part's share of it. */
export function ShareList({ title, shares, total, currency, emptyMessage }: ShareListProps) {
  return (
    <Section title={title}>
      <Card variant="padded">
        {Number(total) === 0 ? (
          <Text color="secondary">{emptyMessage}</Text>
        ) : (
          shares.map(({ label, amount }) => (
            <View key={label} style={styles.share}>
              <View style={layout.row}>
                <Text style={layout.fill}>{label}</Text>
                <Text variant="action">{formatMoney(amount, currency)}</Text>
              </View>
              <ProgressBar label={label} progress={Number(amount) / Number(total)} />
            </View>
          ))
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  share: { gap: spacing.xs },
});
