import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { listOpenLessons } from '../../resources/learningEnrollments';
import type { LearningEnrollment } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { radius, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CourseCover } from '../courses/CourseCover';
import { CourseProgress } from '../courses/CourseProgress';
import { useNextStep } from './useNextStep';

export function EnrollmentCard({ enrollment }: { enrollment: LearningEnrollment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextStep = useNextStep(enrollment);
  const { id, courseTitle } = enrollment;
  const [nextLesson] = listOpenLessons(enrollment);
  return (
    <Card variant="plain">
      <Touchable style={styles.link} onPress={() => navigation.navigate('LearningCourse', { id })}>
        <CourseCover course={enrollment} variant="banner" />
        <View style={[layout.padded, layout.stack]}>
          <View>
            <Text variant="heading">{courseTitle}</Text>
            <SyncStatus recordId={id}>
              {nextLesson && t('courses.upNext', { title: nextLesson.title })}
            </SyncStatus>
          </View>
          <CourseProgress enrollment={enrollment} />
        </View>
      </Touchable>
      {nextStep && (
        <Button {...nextStep} variant={nextLesson ? 'filled' : 'tonal'} style={styles.button} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: radius.card },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
