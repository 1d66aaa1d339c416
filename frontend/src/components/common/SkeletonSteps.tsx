import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../styles/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBar } from './SkeletonBar';
import { SkeletonRow } from './SkeletonList';

/** The shape of an editor's StepCards and the lines between them. */
export function SkeletonSteps({ stepCount = 5 }: { stepCount?: number }) {
  return (
    <Skeleton style={null}>
      {Array.from({ length: stepCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <SkeletonBar
              backdrop="background"
              width={2}
              height={TOUCH_TARGET}
              style={styles.line}
            />
          )}
          <Card style={styles.card}>
            <SkeletonRow />
          </Card>
        </Fragment>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'center' },
  card: { paddingVertical: spacing.xs },
});
