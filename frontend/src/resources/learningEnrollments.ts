import type {
  LearningEnrollment,
  LearningEnrollmentsListApiArg,
  LessonOutline,
  PatchedLessonCompletionRequest,
} from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { includesText } from '../utils/text';

export function listOpenLessons(enrollment: LearningEnrollment): LessonOutline[] {
  return enrollment.lessons.filter(({ id }) => !enrollment.completedLessonIds.includes(id));
}

/** A learner's own enrollments. The only edit adds to `completedLessonIds`. */
export const learningEnrollmentsResource: Resource<
  LearningEnrollment,
  LearningEnrollmentsListApiArg,
  PatchedLessonCompletionRequest
> = {
  name: 'learning/enrollments',
  defaults: {
    courseId: '',
    courseTitle: '',
    description: '',
    coverId: null,
    coverUrl: null,
    lessons: [],
    lessonCount: 0,
    completedLessonIds: [],
    progress: 0,
    completedAt: null,
    certificateId: null,
    certificateIssuedAt: null,
  },
  getLabel: (enrollment) => enrollment.courseTitle,
  deriveValues(enrollment) {
    const { lessons } = enrollment;
    const completedLessonIds = lessons
      .map(({ id }) => id)
      .filter((id) => enrollment.completedLessonIds.includes(id));
    const progress = Math.floor((completedLessonIds.length * 100) / Math.max(lessons.length, 1));
    return { completedLessonIds, progress };
  },
  filters: { search: (enrollment, search) => includesText(enrollment.courseTitle, search) },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  fieldLabelsKey: 'courses.fields',
};
