import { useTranslation } from 'react-i18next';

import type { ListState } from '../../hooks/usePagedList';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { lessonsResource } from '../../resources/lessons';
import type { Lesson } from '../../services/generated/api';
import { moveItem } from '../../utils/arrays';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { ListRow } from '../common/ListRow';
import { SkeletonList } from '../common/SkeletonList';
import { SyncStatus } from '../common/SyncStatus';
import { AddRow } from './AddRow';
import { LessonMarker } from './LessonMarker';

/** A course's lessons, to open, reorder, remove and add to. */
export function LessonList({ courseId, list }: { courseId: string; list: ListState<Lesson> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { updateRecord, deleteRecord } = useRecordActions(lessonsResource);
  const lessons = list.items;

  function moveLesson(fromIndex: number, toIndex: number): void {
    moveItem(lessons, fromIndex, toIndex).forEach(
      (each, order) => void updateRecord(each, { order }),
    );
  }

  const describeLesson = ({ videoUrl, files, questions }: Lesson) =>
    joinDetails(
      t(videoUrl ? 'courses.video' : 'courses.reading'),
      files.length > 0 ? t('courses.fileCount', { count: files.length }) : undefined,
      questions.length > 0 ? t('courses.quiz') : undefined,
    );

  if (list.error) return <ErrorState error={list.error} onRetry={() => void list.refresh()} />;
  if (list.isLoading) return <SkeletonList rowCount={3} />;
  return (
    <Card>
      {lessons.map((lesson, index) => (
        <ListRow
          key={lesson.id}
          title={lesson.title}
          titleLines={2}
          subtitle={<SyncStatus recordId={lesson.id}>{describeLesson(lesson)}</SyncStatus>}
          leading={<LessonMarker index={index} />}
          trailingControl={
            <ItemMenuButton
              title={lesson.title}
              index={index}
              count={lessons.length}
              onMove={moveLesson}
              onRemove={() => void deleteRecord(lesson, t('courses.lessonDeleted'))}
            />
          }
          onPress={() => navigation.navigate('LessonForm', { id: lesson.id })}
        />
      ))}
      <AddRow
        title={t('courses.addLesson')}
        onPress={() => navigation.navigate('LessonForm', { courseId })}
      />
    </Card>
  );
}
