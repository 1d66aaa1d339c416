import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBar } from './SkeletonBar';

const DETAIL_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

/** The shape of one record: a summary card above a card of labelled values. */
export function SkeletonDetail() {
  return (
    <Skeleton>
      <Card variant="padded">
        <View style={styles.headline}>
          <SkeletonBar width="50%" height={28} />
          <SkeletonBar width={72} height={24} />
        </View>
        <SkeletonBar width="85%" height={12} />
        <SkeletonBar width="60%" height={12} />
      </Card>
      <Card>
        {DETAIL_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBar width={24} height={24} />
            <View style={styles.lines}>
              <SkeletonBar width="25%" height={10} />
              <SkeletonBar width={width} height={14} />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
