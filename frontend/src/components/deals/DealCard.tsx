import { StyleSheet, View } from 'react-native';

import type { Deal } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { CONTROL_FONT_SCALE, spacing } from '../../styles/tokens';
import { formatDay, getDayOffset } from '../../utils/dates';
import { formatShortMoney } from '../../utils/money';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { DealProgress } from './DealProgress';

function CloseDatePill({ deal: { closeDate, status } }: { deal: Deal }) {
  if (!closeDate) return null;
  const dayOffset = status === 'open' ? getDayOffset(closeDate) : 1;
  if (dayOffset > 0) return <Pill label={formatDay(closeDate)} />;
  return dayOffset === 0 ? (
    <Pill label={formatDay(closeDate)} tone="info" icon="clock-outline" />
  ) : (
    <Pill label={formatDay(closeDate)} tone="warning" icon="alert-outline" />
  );
}

export function DealCard({ deal }: { deal: Deal }) {
  return (
    <Card variant="plain" style={styles.card}>
      <Text numberOfLines={2}>{deal.title}</Text>
      <SyncStatus recordId={deal.id}>{deal.contactName}</SyncStatus>
      <View style={[layout.wrap, styles.footer]}>
        <Text variant="heading" maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={styles.amount}>
          {formatShortMoney(deal.value, deal.currency)}
        </Text>
        <CloseDatePill deal={deal} />
      </View>
      {deal.status === 'open' && (
        <View style={styles.detail}>
          <DealProgress deal={deal} />
        </View>
      )}
      {deal.lostReason ? (
        <Text variant="secondary" numberOfLines={1} style={styles.detail}>
          {deal.lostReason}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.md },
  amount: { flexShrink: 1 },
  detail: { marginTop: spacing.xs },
  footer: { alignItems: 'center', justifyContent: 'space-between', marginTop: spacing.sm },
});
