import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBar } from './SkeletonBar';

export function SkeletonRow() {
  return (
    <View style={styles.row}>
      <SkeletonBar width={40} height={40} />
      <View style={styles.lines}>
        <SkeletonBar width="55%" height={14} />
        <SkeletonBar width="80%" height={10} />
      </View>
    </View>
  );
}

export function SkeletonList({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // A PagedList has no shadow either, and on a sheet one would draw half an outline.
  card: { boxShadow: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: spacing.sm },
});
