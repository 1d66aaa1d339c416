import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { listOpenLessons } from '../../resources/learningEnrollments';
import type { LearningEnrollment } from '../../services/generated/api';
import type { ButtonProps } from '../common/Button';

/** The course's main button: it opens the first open lesson, or else the certificate. */
export function useNextStep(enrollment: LearningEnrollment): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: enrollmentId, certificateId, completedLessonIds } = enrollment;
  const [lesson] = listOpenLessons(enrollment);
  if (lesson) {
    return {
      icon: 'play',
      label: t(completedLessonIds.length > 0 ? 'courses.resume' : 'courses.start'),
      onPress: () => navigation.navigate('Lesson', { enrollmentId, id: lesson.id }),
    };
  }
  if (!certificateId) return undefined;
  return {
    icon: 'certificate-outline',
    label: t('courses.viewCertificate'),
    onPress: () => navigation.navigate('Certificate', { id: certificateId }),
  };
}
