import type { Lesson, LessonRequest, LessonsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { includesText } from '../utils/text';

export const MAX_LESSON_COUNT = 200;

export const lessonsResource: Resource<Lesson, LessonsListApiArg, LessonRequest> = {
  name: 'lessons',
  defaults: {
    courseId: '',
    title: '',
    content: '',
    order: 0,
    videoUrl: '',
    fileIds: [],
    files: [],
    questions: [],
    passMark: 70,
  },
  getLabel: (lesson) => lesson.title,
  filters: { search: (lesson, search) => includesText(lesson.title, search) },
  orderings: { ...TIMESTAMP_ORDERINGS, order: (lesson) => lesson.order },
  defaultOrdering: 'order',
  formRoute: 'LessonForm',
  fieldLabelsKey: 'courses.fields',
};
