import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { SkeletonBar } from '../common/SkeletonBar';
import { SkeletonSections } from '../common/SkeletonSections';
import { BANNER_SHAPE } from './CourseCover';

export function SkeletonCourseCard() {
  return (
    <Card variant="plain">
      <SkeletonBar style={[styles.cover, BANNER_SHAPE]} />
      <View style={[layout.padded, layout.stack]}>
        <SkeletonBar width="65%" height={22} />
        <SkeletonBar width="90%" height={12} />
        <SkeletonBar width="50%" height={12} />
      </View>
    </Card>
  );
}

/** The shape of a course's card above its lessons. */
export function SkeletonCourse() {
  return (
    <Skeleton>
      <SkeletonCourseCard />
      <SkeletonSections rowCounts={[4]} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: 0 },
});
