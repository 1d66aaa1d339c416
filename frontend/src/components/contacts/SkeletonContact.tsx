import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing, TOUCH_TARGET } from '../../styles/tokens';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { SkeletonBar } from '../common/SkeletonBar';
import { SkeletonList } from '../common/SkeletonList';

const ACTION_COUNT = 5;
const TAB_COUNT = 4;

/** The shape of ContactHeader. */
export function SkeletonContactHeader() {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <SkeletonBar backdrop="appBar" width={60} height={60} />
        <View style={[layout.fill, layout.stack]}>
          <SkeletonBar backdrop="appBar" width="55%" height={20} />
          <SkeletonBar backdrop="appBar" width="70%" height={12} />
        </View>
      </View>
      <View style={layout.row}>
        {Array.from({ length: ACTION_COUNT }, (_, index) => (
          <View key={index} style={styles.action}>
            <SkeletonBar backdrop="appBar" width={56} height={44} />
            <SkeletonBar backdrop="appBar" width={32} height={12} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** The shape of the score card, the tabs and the timeline. */
export function SkeletonContact() {
  return (
    <Skeleton>
      <Card variant="padded">
        <View style={styles.row}>
          <SkeletonBar width={80} height={80} />
          <View style={[layout.fill, layout.stack]}>
            <SkeletonBar width="40%" height={14} />
            <SkeletonBar width="80%" height={10} />
            <SkeletonBar width="65%" height={10} />
          </View>
        </View>
        <View style={styles.scoreFooter}>
          <SkeletonBar width="30%" height={10} />
          <SkeletonBar width="35%" height={32} />
        </View>
      </Card>
      <View style={styles.tabs}>
        {Array.from({ length: TAB_COUNT }, (_, index) => (
          <SkeletonBar key={index} backdrop="background" width="18%" height={12} />
        ))}
      </View>
      <SkeletonList rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginTop: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  action: { flex: 1, alignItems: 'center', gap: spacing.sm },
  scoreFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tabs: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});
