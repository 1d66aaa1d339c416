import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET } from '../../styles/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBar } from './SkeletonBar';

/** The shape of a form, with one card for each of `fieldCounts`. */
export function SkeletonForm({ fieldCounts = [3, 2] }: { fieldCounts?: number[] }) {
  return (
    <Skeleton>
      {fieldCounts.map((length, cardIndex) => (
        <Card key={cardIndex} variant="padded">
          {Array.from({ length }, (_, index) => (
            <SkeletonBar key={index} height={TOUCH_TARGET} style={styles.field} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.field },
});
