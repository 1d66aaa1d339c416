import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { radius, spacing } from '../../styles/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBar } from './SkeletonBar';

const BAR_HEIGHTS = [40, 56, 48, 72, 64, 88];
const BAR_WIDTHS = ['100%', '80%', '62%', '46%', '32%'] as const;

/** The shape of a card with a total above a bar chart. */
export function SkeletonChart({ isHorizontal }: { isHorizontal?: boolean }) {
  return (
    <Skeleton>
      <Card variant="padded">
        <SkeletonBar width="35%" height={12} />
        <SkeletonBar width="45%" height={28} />
        {isHorizontal ? (
          BAR_WIDTHS.map((width) => (
            <View key={width} style={styles.row}>
              <SkeletonBar width="25%" height={12} />
              <SkeletonBar width={width} height={24} style={styles.bar} />
            </View>
          ))
        ) : (
          <View style={styles.columns}>
            {BAR_HEIGHTS.map((height) => (
              <View key={height} style={[layout.fill, styles.column]}>
                <SkeletonBar width="100%" height={height} style={styles.bar} />
                <SkeletonBar width="60%" height={10} />
              </View>
            ))}
          </View>
        )}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, marginTop: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, marginTop: spacing.xl },
  column: { alignItems: 'center', gap: spacing.sm },
  bar: { borderRadius: radius.chip },
});
