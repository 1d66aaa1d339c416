import { useTranslation } from 'react-i18next';

import { RecordListScreen } from '../../components/common/RecordListScreen';
import { CourseRow } from '../../components/courses/CourseRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { coursesResource } from '../../resources/courses';
import type { Course } from '../../services/generated/api';

const renderRow = (course: Course) => <CourseRow course={course} />;

export default function CoursesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasLearnersTab = useWorkspace().role === 'educator';
  return (
    <RecordListScreen
      resource={coursesResource}
      title={t('courses.title')}
      actions={[
        !hasLearnersTab && {
          icon: 'account-group-outline',
          label: t('courses.learners'),
          onPress: () => navigation.navigate('Learners'),
        },
        {
          icon: 'certificate-outline',
          label: t('courses.certificates'),
          onPress: () => navigation.navigate('Certificates'),
        },
      ]}
      fab={{
        label: t('courses.course'),
        accessibilityLabel: t('courses.add'),
        onPress: () => navigation.navigate('CourseForm'),
      }}
      empty={{
        icon: 'school-outline',
        title: t('courses.emptyTitle'),
        message: t('courses.emptyMessage'),
      }}
      renderRow={renderRow}
    />
  );
}
