import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import type { DealPreview } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { formatDate } from '../../utils/dates';
import { formatShortMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { STATUS_TONES } from '../deals/DealStatusPill';
import { RowError } from './RowError';

export function DealPreviewRow({ row }: { row: DealPreview }) {
  const isLargeText = useIsLargeText();
  if (row.error) return <RowError line={row.line} message={row.error} />;
  return (
    <ListRow
      title={row.title}
      subtitle={joinDetails(row.contactName, row.closeDate && formatDate(row.closeDate))}
      subtitleLines={2}
      trailing={
        <View style={isLargeText ? styles.wideFigures : styles.figures}>
          <Text variant="action">{formatShortMoney(row.value, row.currency)}</Text>
          <Pill tone={STATUS_TONES[row.status]} label={row.stageName} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  wideFigures: { width: '100%', alignItems: 'flex-start', gap: spacing.xs },
  figures: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
});
