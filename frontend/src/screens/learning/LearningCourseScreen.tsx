import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { CourseCover } from '../../components/courses/CourseCover';
import { CourseProgress } from '../../components/courses/CourseProgress';
import { LessonMarker } from '../../components/courses/LessonMarker';
import { SkeletonCourse } from '../../components/courses/SkeletonCourse';
import { useNextStep } from '../../components/learning/useNextStep';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { learningEnrollmentsResource } from '../../resources/learningEnrollments';
import type { LearningEnrollment, LessonOutline } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/text';

interface LearningCourseProps {
  enrollment: LearningEnrollment;
  onRefresh(): Promise<unknown>;
}

function LearningCourse({ enrollment, onRefresh }: LearningCourseProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextStep = useNextStep(enrollment);
  const { id: enrollmentId, lessons, description } = enrollment;
  const describeLesson = ({ hasVideo, hasQuiz }: LessonOutline) =>
    joinDetails(
      t(hasVideo ? 'courses.video' : 'courses.reading'),
      hasQuiz ? t('courses.quiz') : undefined,
    );
  return (
    <Screen
      title={enrollment.courseTitle}
      footer={nextStep && <Button {...nextStep} style={layout.fill} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        {enrollment.progress === 100 && (
          <Notice tone="success" icon="party-popper" message={t('courses.finished')} />
        )}
        <Card variant="plain">
          <CourseCover course={enrollment} variant="banner" />
          <View style={[layout.padded, layout.stack]}>
            {description !== '' && <Text>{description}</Text>}
            <CourseProgress enrollment={enrollment} />
          </View>
        </Card>
        <Section title={t('courses.lessons')}>
          {lessons.length === 0 ? (
            <Notice message={t('courses.noLessonsYet')} />
          ) : (
            <Card>
              {lessons.map((lesson, index) => (
                <ListRow
                  key={lesson.id}
                  title={lesson.title}
                  titleLines={2}
                  subtitle={describeLesson(lesson)}
                  leading={
                    <LessonMarker
                      index={index}
                      isComplete={enrollment.completedLessonIds.includes(lesson.id)}
                    />
                  }
                  hasChevron
                  onPress={() => navigation.navigate('Lesson', { enrollmentId, id: lesson.id })}
                />
              ))}
            </Card>
          )}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export default function LearningCourseScreen() {
  const { t } = useTranslation();
  const query = useRecord(learningEnrollmentsResource, useRouteParams<'LearningCourse'>().id);
  return (
    <QueryScreen skeleton={<SkeletonCourse />} query={query} title={t('courses.course')}>
      {(enrollment) => <LearningCourse enrollment={enrollment} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
