import { StyleSheet } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBar } from './SkeletonBar';

/** The shape of a row of KpiCards. */
export function SkeletonKpis({ cardCount }: { cardCount: number }) {
  return (
    <Skeleton style={layout.row}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} variant="plain" style={styles.card}>
          <SkeletonBar width="55%" height={20} />
          <SkeletonBar width="80%" height={10} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});
