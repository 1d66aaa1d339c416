import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { CourseCover } from '../../components/courses/CourseCover';
import { CourseStatusPill } from '../../components/courses/CourseStatusPill';
import { LessonList } from '../../components/courses/LessonList';
import { SkeletonCourse } from '../../components/courses/SkeletonCourse';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { coursesResource } from '../../resources/courses';
import { lessonsResource, MAX_LESSON_COUNT } from '../../resources/lessons';
import { api, type Course } from '../../services/generated/api';
import { layout } from '../../styles/layout';

function CourseDetail({ course, onRefresh }: { course: Course; onRefresh(): Promise<unknown> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const { deleteRecord } = useRecordActions(coursesResource);
  const { isRunning, runAction } = useOnlineAction();
  const [updateCourse] = api.endpoints.coursesPartialUpdate.useMutation();
  const { id, published, description } = course;
  const lessons = useRecordList(lessonsResource, { courseId: id, limit: MAX_LESSON_COUNT });

  async function togglePublished(): Promise<void> {
    const isConfirmed =
      !published ||
      (await confirm({
        title: t('courses.unpublishTitle'),
        message: t('courses.unpublishMessage'),
        confirmLabel: t('courses.unpublish'),
      }));
    if (!isConfirmed) return;
    await runAction(
      () => updateCourse({ id, patchedCourseRequest: { published: !published } }).unwrap(),
      t(published ? 'courses.courseUnpublished' : 'courses.coursePublished'),
    );
  }

  async function deleteCourse(): Promise<void> {
    if (await deleteRecord(course, t('courses.deleted'))) navigation.goBack();
  }

  const footer = (
    <>
      <Button
        variant={published ? 'outlined' : 'filled'}
        label={t(published ? 'courses.unpublish' : 'courses.publish')}
        isLoading={isRunning}
        style={layout.fill}
        onPress={togglePublished}
      />
      {published && (
        <Button
          icon="account-plus-outline"
          label={t('courses.enroll')}
          style={layout.fill}
          onPress={() => navigation.navigate('EnrollmentForm', { courseId: id })}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('courses.course')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('courses.edit'),
          onPress: () => navigation.navigate('CourseForm', { id }),
        },
        { icon: 'delete-outline', label: t('common.delete'), onPress: deleteCourse },
      ]}
      footer={(published || lessons.items.length > 0) && footer}
    >
      <ScrollContent onRefresh={() => Promise.all([onRefresh(), lessons.refresh()])}>
        <Card variant="plain">
          <CourseCover course={course} variant="banner" />
          <View style={[layout.padded, layout.stack]}>
            <View style={layout.row}>
              <CourseStatusPill published={published} />
            </View>
            <Text variant="title">{course.title}</Text>
            {description !== '' && <Text color="secondary">{description}</Text>}
          </View>
        </Card>
        <Card>
          <ListRow
            title={t('courses.learnerCount', { count: course.learnerCount })}
            leading={<IconTile icon="account-group" tone="teal" />}
            hasChevron
            onPress={() => navigation.navigate('Learners', { courseId: id })}
          />
        </Card>
        <Section title={t('courses.lessons')}>
          <LessonList courseId={id} list={lessons} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export default function CourseScreen() {
  const { t } = useTranslation();
  const query = useRecord(coursesResource, useRouteParams<'Course'>().id);
  return (
    <QueryScreen skeleton={<SkeletonCourse />} query={query} title={t('courses.course')}>
      {(course) => <CourseDetail course={course} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
