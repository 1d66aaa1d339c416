import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { Course } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { CourseCover } from './CourseCover';
import { CourseStatusPill } from './CourseStatusPill';

export function CourseRow({ course }: { course: Course }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const details = joinDetails(
    t('courses.lessonCount', { count: course.lessons.length }),
    t('courses.learnerCount', { count: course.learnerCount }),
  );
  return (
    <ListRow
      title={course.title}
      titleLines={2}
      subtitle={<SyncStatus recordId={course.id}>{details}</SyncStatus>}
      leading={<CourseCover course={course} variant="thumbnail" />}
      trailing={!course.published && <CourseStatusPill published={false} />}
      hasChevron={course.published}
      onPress={() => navigation.navigate('Course', { id: course.id })}
    />
  );
}
