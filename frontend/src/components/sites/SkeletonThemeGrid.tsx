import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { radius, spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { SkeletonBar } from '../common/SkeletonBar';

const INDEXES = [0, 1];

export function SkeletonThemeGrid() {
  return (
    <Skeleton style={styles.grid}>
      {INDEXES.map((rowIndex) => (
        <View key={rowIndex} style={layout.row}>
          {INDEXES.map((columnIndex) => (
            <Card key={columnIndex} variant="plain" style={styles.tile}>
              <SkeletonBar height={124} style={styles.preview} />
              <SkeletonBar width="55%" height={14} style={styles.caption} />
            </Card>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.sm },
  preview: { borderRadius: radius.chip },
  caption: { margin: spacing.xs },
});
