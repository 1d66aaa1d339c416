import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Skeleton } from '../common/Skeleton';
import { SkeletonBar } from '../common/SkeletonBar';
import { HOUR_COLUMN_WIDTH } from './EntryTimeline';

const HOUR_HEIGHT = 100;
/** The height of each hour's entry. Zero is a free hour. */
const ENTRY_HEIGHTS = [48, 0, 96, 0, 72, 0, 48, 0];

/** The shape of the hour grid with a few entries. */
export function SkeletonTimeline() {
  const borderColor = usePalette().divider;
  return (
    <Skeleton style={styles.grid}>
      {ENTRY_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.hour}>
          <View style={styles.label}>
            <SkeletonBar backdrop="background" width={32} height={10} />
          </View>
          <View style={[styles.entries, { borderColor }]}>
            <SkeletonBar backdrop="background" height={height} style={styles.entry} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden', paddingTop: spacing.xl },
  hour: { flexDirection: 'row', height: HOUR_HEIGHT },
  label: { width: HOUR_COLUMN_WIDTH, alignItems: 'center', marginTop: -spacing.xs },
  entries: { flex: 1, borderTopWidth: 1, paddingTop: 2, paddingEnd: spacing.lg },
  entry: { borderRadius: radius.chip },
});
