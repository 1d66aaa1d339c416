import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonCourseCard } from '../../components/courses/SkeletonCourse';
import { EnrollmentCard } from '../../components/learning/EnrollmentCard';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecordList } from '../../hooks/useRecordList';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { learningEnrollmentsResource } from '../../resources/learningEnrollments';
import type { LearningEnrollment } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';

const compareByCompletion = (first: LearningEnrollment, second: LearningEnrollment) =>
  Number(first.progress === 100) - Number(second.progress === 100);

const renderCard = (enrollment: LearningEnrollment) => (
  <View style={styles.card}>
    <EnrollmentCard enrollment={enrollment} />
  </View>
);

export default function MyCoursesScreen() {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const list = useRecordList(learningEnrollmentsResource, {});
  const refreshControl = useRefreshControl(list.refresh);
  return (
    <Screen title={t('courses.myCourses')} subtitle={organization.name}>
      {list.items.length > 0 ? (
        <FlashList
          data={[...list.items].sort(compareByCompletion)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderCard(item)}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
          onEndReached={list.loadMore}
        />
      ) : (
        <PagedList
          list={list}
          renderRow={renderCard}
          skeleton={
            <Skeleton>
              <SkeletonCourseCard />
              <SkeletonCourseCard />
            </Skeleton>
          }
          empty={{
            icon: 'school-outline',
            title: t('courses.emptyTitle'),
            message: t('courses.myCoursesEmpty', { name: organization.name }),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
