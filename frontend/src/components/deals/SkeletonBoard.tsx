import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { FAB_CLEARANCE, radius, spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { SkeletonBar } from '../common/SkeletonBar';

const TITLE_WIDTHS = ['60%', '75%', '50%', '65%'] as const;
const STAGE_COUNT = 5;

/** The shape of the board: the stage indicator, the first column and the edge of the next. */
export function SkeletonBoard() {
  const columnColor = { backgroundColor: usePalette().sunkenSurface };
  return (
    <Skeleton style={styles.board}>
      <View style={layout.row}>
        {Array.from({ length: STAGE_COUNT }, (_, index) => (
          <SkeletonBar key={index} backdrop="background" height={4} style={layout.fill} />
        ))}
      </View>
      <View style={styles.columns}>
        <View style={[styles.column, columnColor]}>
          {TITLE_WIDTHS.map((width) => (
            <Card key={width} variant="padded">
              <SkeletonBar width={width} height={14} />
              <SkeletonBar width="40%" height={10} />
              <SkeletonBar width="30%" height={18} />
            </Card>
          ))}
        </View>
        <View style={[styles.nextColumn, columnColor]} />
      </View>
    </Skeleton>
  );
}

// The negative margins cancel ScrollContent's padding, since the columns reach the screen's edges.
const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: spacing.md, marginBottom: -FAB_CLEARANCE },
  columns: { flexGrow: 1, flexDirection: 'row', gap: spacing.md, marginEnd: -spacing.lg },
  column: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.xxl + spacing.md,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  nextColumn: { width: 64, borderTopStartRadius: radius.card },
});
