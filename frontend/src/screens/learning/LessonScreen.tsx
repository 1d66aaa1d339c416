import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonText } from '../../components/common/SkeletonText';
import { LessonContent } from '../../components/learning/LessonContent';
import { useServices } from '../../contexts/ServicesContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { learningEnrollmentsResource } from '../../resources/learningEnrollments';
import { api, type LearningEnrollment, type LearningLesson } from '../../services/generated/api';
import { layout } from '../../styles/layout';

interface LessonReaderProps {
  enrollment: LearningEnrollment;
  lesson: LearningLesson;
  onRefresh(): Promise<unknown>;
}

function LessonReader({ enrollment, lesson, onRefresh }: LessonReaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { updateRecord } = useRecordActions(learningEnrollmentsResource);
  const { id: enrollmentId, lessons } = enrollment;
  const index = lessons.findIndex(({ id }) => id === lesson.id);
  const nextLesson = lessons[index + 1];
  const isComplete = enrollment.completedLessonIds.includes(lesson.id);

  function openNextLesson(): void {
    if (nextLesson) navigation.replace('Lesson', { enrollmentId, id: nextLesson.id });
    else navigation.popTo('LearningCourse', { id: enrollmentId });
  }

  async function completeLesson(): Promise<void> {
    const completedLessonIds = [...enrollment.completedLessonIds, lesson.id];
    if (!(await updateRecord(enrollment, { completedLessonIds }))) return;
    haptics.playSuccess();
    openNextLesson();
  }

  function getMainAction(): ButtonProps {
    if (isComplete) {
      const label = t(nextLesson ? 'courses.nextLesson' : 'courses.backToCourse');
      return { label, onPress: openNextLesson };
    }
    if (lesson.questions.length === 0) {
      return { icon: 'check', label: t('courses.markComplete'), onPress: completeLesson };
    }
    const onPress = () => navigation.navigate('Quiz', { enrollmentId, id: lesson.id });
    return { icon: 'help-circle-outline', label: t('courses.takeQuiz'), onPress };
  }

  return (
    <Screen
      title={t('courses.lessonPosition', { number: index + 1, total: lessons.length })}
      subtitle={enrollment.courseTitle}
      footer={<Button {...getMainAction()} style={layout.fill} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        {isComplete && <Notice tone="success" message={t('courses.lessonComplete')} />}
        <LessonContent lesson={lesson} />
      </ScrollContent>
    </Screen>
  );
}

export default function LessonScreen() {
  const { t } = useTranslation();
  const { enrollmentId, id } = useRouteParams<'Lesson'>();
  const enrollmentQuery = useRecord(learningEnrollmentsResource, enrollmentId);
  const lessonQuery = useCachedQuery(api.endpoints.learningLessonsRetrieve, { id });
  return (
    <QueryScreen skeleton={<SkeletonText />} query={enrollmentQuery} title={t('courses.lesson')}>
      {(enrollment) => (
        <QueryScreen skeleton={<SkeletonText />} query={lessonQuery} title={t('courses.lesson')}>
          {(lesson) => (
            <LessonReader enrollment={enrollment} lesson={lesson} onRefresh={lessonQuery.refresh} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
