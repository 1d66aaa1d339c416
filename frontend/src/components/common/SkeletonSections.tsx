import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Skeleton } from './Skeleton';
import { SkeletonBar } from './SkeletonBar';
import { SkeletonList } from './SkeletonList';

interface SkeletonSectionsProps {
  /** The rows of a card without a heading, above the sections. */
  summaryRowCount?: number;
  /** The rows of each section. */
  rowCounts: number[];
}

/** The shape of lists under headings. */
export function SkeletonSections({ summaryRowCount, rowCounts }: SkeletonSectionsProps) {
  return (
    <Skeleton>
      {summaryRowCount !== undefined && <SkeletonList rowCount={summaryRowCount} />}
      {rowCounts.map((rowCount, index) => (
        <Fragment key={index}>
          <SkeletonBar backdrop="background" width="30%" height={14} style={styles.heading} />
          <SkeletonList rowCount={rowCount} />
        </Fragment>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { margin: spacing.xs, marginTop: spacing.sm },
});
